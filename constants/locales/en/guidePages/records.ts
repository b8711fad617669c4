import { backup } from '../backup';
import { calendarFiles } from '../calendarFiles';
import { common } from '../common';
import { privacy } from '../privacy';
import { support } from '../support';
import { labelled } from './labelled';

const { tabs } = common;
const { bringIn, print, sendOut } = calendarFiles;

export const records = {
  backup: {
    title: 'Backup, and a new phone',
    summary: 'Keep your records if your phone is lost',
    keywords: 'move transfer stolen copy reinstall',
    alt: 'The Backup screen, with a button that saves a backup.',
    task: 'Save a copy',
    steps: labelled`
      Tap ${tabs.more}, then ${backup.title}.
      Tap ${backup.save.action}.
      Send the file to your own email or drive, so that it is not only on this phone.`,
    nextTask: 'Bring it to a new phone',
    nextSteps: labelled`
      Install Emume on the new phone, and download the file there.
      On the first screen, or later in ${backup.title}, tap ${backup.restore.action} and choose the file.
      Read what it will add, then tap ${backup.restore.confirm}.`,
    tip: 'Emume makes no backup by itself, so save a new one now and then. Anyone who has the file can read it.',
  },
  'calendar-files': {
    title: 'Other calendars and contacts',
    summary: 'Bring birthdays in, or send dates out',
    keywords: 'ics vcf files',
    alt: 'Import and export, with ways to add reminders from a file or from a contact.',
    task: 'Bring in birthdays and events',
    steps: labelled`
      Tap ${tabs.more}, then ${calendarFiles.title}.
      For one person, tap ${bringIn.contact}.
      For many, first export a file from Google, Apple or Outlook. Then tap ${bringIn.file}.
      Check the ${calendarFiles.preview.title}, then tap the button under it to add them.`,
    nextTask: 'Send dates to another calendar',
    nextSteps: labelled`
      Under ${sendOut.heading}, tap ${sendOut.reminders}, or a year of holidays or market days.
      Choose where to send the file.`,
    tip: 'A file is a copy. Later changes in one calendar do not reach the other.',
  },
  print: {
    title: 'Print a month',
    summary: 'A page for your notice board',
    keywords: 'paper printer printing almanac parish a4',
    alt: 'Print a month, with a preview of the page.',
    task: 'Make the page',
    steps: labelled`
      Tap ${tabs.more}, then ${print.title}.
      Choose the month, and what goes ${print.contents}.
      If you like, type the name of your parish, school or shop in ${print.heading}.`,
    nextTask: 'Print it',
    nextSteps: labelled`
      If your phone can reach a printer, tap ${print.action}.
      If not, tap ${print.share} and send the page to a print shop.`,
    tip: 'Dates with a star are estimated or depend on the moon. Check them locally before you put the page up.',
  },
  privacy: {
    title: 'Your privacy',
    summary: 'What stays on your phone, and how to erase it',
    keywords: 'delete data reset tracking account ads safe',
    alt: 'The Privacy screen, which says that Emume has no account, ads or tracking.',
    task: 'See what Emume may use',
    steps: labelled`
      Tap ${tabs.more}, then ${privacy.title}.
      Read ${privacy.leaves.heading}. Your reminders and to-dos stay on this phone unless you share them.
      Under ${privacy.permissions.heading}, see what you have allowed, and why Emume asks.`,
    nextTask: 'Erase your records',
    nextSteps: labelled`
      In ${privacy.title}, tap ${privacy.erase.action}.
      If you may want them again, tap ${privacy.erase.backUp}. Otherwise tap ${privacy.erase.confirm}.`,
    tip: 'Erasing cannot be undone. Emume has no account, so we hold no copy to give back.',
  },
  support: {
    title: 'Support Emume',
    summary: 'Emume is free. Paying is your choice',
    keywords: 'donate price cost cancel watermark branding remove',
    alt: 'The Support screen, with the supporter perk: posts without the Emume strip.',
    task: 'Become a supporter',
    steps: labelled`
      Tap ${tabs.more}, then ${support.open}.
      Choose an amount under ${support.once} or ${support.recurring}.
      Pay through your phone’s app store. Your posts then come without the Emume strip.`,
    nextTask: 'Keep your perk on a new phone',
    nextSteps: labelled`
      Sign in to the same app store account.
      Open ${support.title}, and tap ${support.restore}.`,
    tip: labelled`A regular payment renews until you stop it with ${support.manage}. Removing Emume does not stop it.`,
  },
};
