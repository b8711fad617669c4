export const privacy = {
  title: 'Privacy',
  summary: 'What stays on this phone, and how to erase it',
  promise: 'No account, no ads, no tracking',
  stays:
    'Your reminders, to-dos, drafts, pictures, interests and religion are kept on this phone. Emume never sends them anywhere.',
  cloud: {
    android: 'They are left out of your phone’s cloud backup too, so save a backup of your own.',
    ios: 'They are left out of iCloud backups too, so save a backup of your own. iOS may still back up its own list of the alarms and notifications that are set.',
  },
  leaves: {
    heading: 'The only things that leave it',
    holidays: {
      title: 'A country and a year',
      detail:
        'To fetch public holidays from Emume’s server, which sees your internet address as any website does.',
    },
    feedback: {
      title: 'Feedback that you send',
      detail: 'Your message, its time and a random number. Nothing that says who you are.',
    },
    store: {
      title: 'Purchases',
      detail: 'Your app store takes payments, and tells Emume whether you are a supporter.',
    },
    shared: {
      title: 'What you share',
      detail: 'Posts, backups and calendar files go only where you send them.',
    },
  },
  permissions: {
    heading: 'Permissions',
    footnote: 'Emume cannot use your microphone, camera or location.',
    notifications: { title: 'Notifications', purpose: 'For reminders and the morning note.' },
    fullScreen: {
      title: 'Full-screen alarms',
      purpose: 'To ring on the lock screen, even on silent.',
    },
    exact: { title: 'Exact alarms', purpose: 'To ring on the minute.' },
    contacts: {
      title: 'Contacts',
      purpose: 'To read the name and birthday of a person that you pick.',
    },
    pictures: {
      title: 'Photos and files',
      purpose: 'For your logo, a photo, a backup or an import.',
    },
    states: {
      granted: 'Allowed',
      denied: 'Not allowed',
      unasked: 'Not asked yet',
      unavailable: 'Only what you pick',
    },
  },
  data: 'Your records',
  erase: {
    action: 'Erase everything',
    detail: 'Leaves Emume as it was when you installed it',
    title: 'Erase everything?',
    body: 'Every reminder, to-do, draft, picture and setting on this phone will be gone, and nothing will ring. This cannot be undone. It does not cancel a subscription.',
    backUp: 'Save a backup first',
    confirm: 'Erase',
    failed: 'Some files could not be erased, so your records were left. Try again.',
  },
};
