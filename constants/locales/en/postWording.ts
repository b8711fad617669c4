const feast = (title: string, body: string) => ({ title, body });

/** The words that posts start with. A topic's line must suit every day of that topic. */
export const postWording = {
  happy: 'Happy %{name}',
  nationAt: '%{country} at %{age}',
  thisDay: 'This day %{verb}',
  thisWeek: 'This week %{verb}',
  thisMonth: 'This month %{verb}',
  holiday: 'Wishing you a peaceful day.',
  feasts: {
    christmas: feast(
      'Merry Christmas',
      'May your home be full of peace, joy and good company this Christmas.'
    ),
    christmasEve: feast('Christmas Eve', 'Wishing you a peaceful night and a merry Christmas.'),
    easter: feast(
      'Happy Easter',
      'Wishing you and your family the joy, hope and new life of Easter.'
    ),
    goodFriday: feast(
      'Good Friday',
      'A day to be still and remember the cross. Wishing you a blessed and peaceful Good Friday.'
    ),
    palmSunday: feast(
      'Blessed Palm Sunday',
      'Hosanna in the highest! Wishing you a peaceful Holy Week.'
    ),
    eidAlFitr: feast(
      'Eid Mubarak',
      'May this Eid al-Fitr bring peace, joy and blessings to you and your family.'
    ),
    eidAlAdha: feast(
      'Eid Mubarak',
      'May your sacrifice be accepted and your home be blessed this Eid al-Adha.'
    ),
    ramadan: feast(
      'Ramadan Mubarak',
      'Wishing all who are fasting a month of peace, mercy and answered prayers.'
    ),
    mawlid: feast(
      'Mawlid Mubarak',
      'Peace and blessings to all who mark the birth of the Prophet Muhammad, peace be upon him.'
    ),
    diwali: feast(
      'Happy Diwali',
      'May the festival of lights fill your home with joy, health and good fortune.'
    ),
    holi: feast('Happy Holi', 'Wishing you a day full of colour, laughter and friendship.'),
    roshHashanah: feast(
      'Shanah Tovah',
      'Wishing you a good and sweet new year this Rosh Hashanah.'
    ),
    yomKippur: feast(
      'Yom Kippur',
      'G’mar chatimah tovah. Wishing a meaningful fast to all who observe it.'
    ),
    hanukkah: feast('Happy Hanukkah', 'Wishing you eight nights of light, warmth and family.'),
    passover: feast('Happy Passover', 'Chag sameach! Wishing you a festival of freedom and peace.'),
    vesak: feast(
      'Happy Vesak',
      'May the Buddha’s teaching bring you peace, wisdom and compassion.'
    ),
    gurpurab: feast(
      'Happy Gurpurab',
      'May Guru Nanak’s message of equality and service light your way.'
    ),
    newYear: feast(
      'Happy New Year',
      'Here’s to good health, new beginnings and a year to be proud of.'
    ),
    newYearsEve: feast(
      'Here’s to the New Year',
      'Thank you for sharing this year with us. See you in the next one!'
    ),
    chineseNewYear: feast(
      'Happy Chinese New Year',
      'Wishing you health, happiness and good fortune all year.'
    ),
    valentine: feast('Happy Valentine’s Day', 'Tell the people you love what they mean to you.'),
    mothers: feast(
      'Happy Mother’s Day',
      'To every mother, and everyone who has been one to us: we celebrate you.'
    ),
    fathers: feast(
      'Happy Father’s Day',
      'To every father, and everyone who has been one to us: we celebrate you.'
    ),
    children: feast(
      'Happy Children’s Day',
      'May every child be safe, loved and free to dream big.'
    ),
    worldChildren: feast(
      'Happy World Children’s Day',
      'Every child, everywhere, has the right to be safe, to learn and to be heard.'
    ),
    teachers: feast(
      'Happy Teachers’ Day',
      'To every teacher: your patience and care change lives.'
    ),
    workers: feast(
      'Happy Workers’ Day',
      'To everyone whose skill and hard work keep us all going: thank you.'
    ),
    women: feast(
      'Happy Women’s Day',
      'Here’s to the women who lead, build, teach and care, and to an equal world for all.'
    ),
  },
  festive: {
    food: 'Good things taste better shared. Treat yourself and someone you love.',
    health: 'Here’s to feeling well, and to everyone who helps us stay that way.',
    education: 'Here’s to curious minds and the people who guide them.',
    faith: 'Wishing peace and joy to all who celebrate.',
    family: 'Here’s to the people who make a place feel like home.',
    love: 'Tell someone how much they mean to you.',
    nation: 'Here’s to unity, peace and a bright future for all.',
    remembrance: 'We celebrate those who came before us.',
    rights: 'Here’s to freedom, dignity and a fair chance for everyone.',
    peace: 'Here’s to kindness between neighbours, near and far.',
    nature: 'Here’s to the living world that we share.',
    animals: 'Here’s to the creatures that share our world.',
    science: 'Stay curious. There is always more to discover.',
    technology: 'Here’s to bright ideas and the people who build them.',
    arts: 'Here’s to everyone who makes life more colourful.',
    sport: 'Get moving, play fair and enjoy it.',
    work: 'Here’s to the skill and hard work that keep us all going.',
    business: 'Here’s to everyone who builds, makes and trades.',
    travel: 'Here’s to safe journeys, near and far.',
    culture: 'Here’s to the customs that bring us together.',
    season: 'Wishing you a bright and restful day.',
    play: 'Any excuse for a little fun. Enjoy it!',
  },
  neutral: {
    food: 'A time to think about our food and those who provide it.',
    health: 'Learn the facts, and look out for one another.',
    education: 'Everyone deserves the chance to learn.',
    faith: 'Wishing peace to all who observe it.',
    family: 'A time to look after one another.',
    love: 'A little kindness goes a long way.',
    nation: 'A time to reflect on the past and look to the future.',
    remembrance: 'We remember, with respect.',
    rights: 'Everyone deserves dignity and respect.',
    peace: 'Peace begins with each of us.',
    nature: 'We share one planet, and it is ours to look after.',
    animals: 'Every creature deserves our care.',
    science: 'The more we understand, the more we can do.',
    technology: 'Technology is at its best when it serves people.',
    arts: 'A time to value creative work and those who make it.',
    sport: 'Sport brings people together.',
    work: 'With respect for the work that others do for us all.',
    business: 'Honest trade builds strong communities.',
    travel: 'Every journey connects us.',
    culture: 'Our heritage tells us who we are.',
    season: 'A moment to pause as the year turns.',
    play: 'Make a little time for it.',
  },
  solemn: {
    remembrance: 'We pause to remember.',
    health: 'We stand with everyone affected, and with those who care for them.',
    other: 'We pause to reflect, and stand with all who are affected.',
    church: 'We hold all who are affected in our prayers.',
  },
  faithful: {
    festive: 'Wishing joy and blessings to all who celebrate.',
    neutral: 'Wishing peace to all who observe it.',
    solemn: 'Our thoughts are with all who observe it.',
  },
  parish: {
    festive: 'Let us rejoice and give thanks together.',
    neutral: 'Let us keep this day together in prayer.',
    solemn: 'Join us in prayer and quiet reflection.',
    christmas:
      'For unto us a child is born! May the peace of Christ fill your heart and your home.',
    easter:
      'Christ is risen, alleluia! May the joy of the resurrection be with you and your family.',
  },
  signOffs: {
    business: { festive: 'With warm wishes from our whole team.' },
    church: {
      festive: 'With love and blessings from our church family.',
      neutral: 'Let us remember this in our prayers.',
    },
    school: {
      festive: 'Best wishes from all our pupils and staff.',
      neutral: 'Let’s talk about it, in class and at home.',
    },
    creator: { festive: 'How are you celebrating?', neutral: 'What does it mean to you?' },
  },
};
