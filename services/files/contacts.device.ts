import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { Contacts } from './ports';

/** Android's picker gives only an id, and reading the birthday behind it needs the permission. */
const android: Contacts = {
  async access() {
    const { granted, status } = await getPermissionsAsync();
    if (granted) return 'granted';
    return status === 'undetermined' ? 'unasked' : 'denied';
  },

  async pick() {
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';
    const [name, dates] = await Promise.all([contact.getFullName(), contact.getDates()]);
    const birthday = dates.find(({ label }) => label === 'birthday')?.date;
    return { name: name ?? '', birthday: birthday ?? null };
  },
};

/**
 * iOS hands over the chosen contact without any permission. `Contact.presentPicker` keeps only its
 * id, and would need the whole address book to read it again; the older call keeps the details.
 */
const ios: Contacts = {
  access: async () => 'unavailable',

  async pick() {
    const contact = await presentContactPickerAsync();
    if (!contact) return 'cancelled';
    const { name, firstName, lastName, birthday } = contact;
    return {
      name: name || [firstName, lastName].filter(Boolean).join(' '),
      // This call counts months from 0.
      birthday: birthday ? { ...birthday, month: birthday.month + 1 } : null,
    };
  },
};

export const deviceContacts = Platform.OS === 'ios' ? ios : android;
