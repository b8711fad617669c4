const filled = (text, length) => [...text.repeat(length)].slice(0, length).join('');

/** Titles and bodies that a template must survive. */
export const HOSTILE_POSTS = {
  'the longest text': {
    title:
      'International Day of Commemoration and Dignity of the Victims of Genocide and of its Prevention',
    body: filled(
      'We warmly welcome members, workmates and wellwishers to mark the moment with us. ',
      280
    ),
  },
  'one unbroken word': { title: 'W'.repeat(100), body: 'm'.repeat(280) },
  emoji: { title: '🎉🇳🇬 Party 👨‍👩‍👧‍👦 time 🥳❤️🎂', body: '🎉🇳🇬👩🏾‍🍳 cake ❤️ '.repeat(20) },
  'Igbo letters and the naira': {
    title: 'Nkwọ ṅ ₦ ỤMỤ ṄỌ̀ Ọ́JỊ́ gypsy',
    body: filled('Nkwọ ṅ ₦ Ọ̀ ', 280),
  },
  'Igbo letters in the serif': { title: 'Ịgbọ Ụgụ ṄỤỌ Ṅṅụ Ọ́jị́ Àgwà ṄṄỌỌ', body: 'Nnọọ' },
  Arabic: {
    title: 'عيد مبارك وكل عام وأنتم بخير',
    body: filled('أسعد الله أيامكم بالصحة والسعادة وشمس السلام ', 280),
  },
  'Chinese and Hindi': {
    title: '新年快乐 दीपावली की शुभकामनाएँ',
    body: filled('祝您身体健康万事如意', 280),
  },
  'many new lines': { title: 'Happy day', body: 'a\n'.repeat(140) },
  'an empty body': { title: 'Hi', body: '' },
};

export const LONGEST_BRAND = {
  name: 'Saint Mary Magdalene Memorial Secondary School Aba',
  contact: filled('+234 803 000 0000 · www.example.com ', 70),
};
