import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Grant } from '@/services/notifier/ports';

/** Null until the phone has answered. It is read again on a return from the phone's settings. */
export function useContactsAccess() {
  const { contacts, clock } = useServices();
  const [grant, setGrant] = useState<Grant | null>(null);
  useFocusEffect(
    useCallback(() => {
      const read = () => void contacts.access().then(setGrant, () => setGrant(null));
      read();
      return clock.subscribe(read);
    }, [contacts, clock])
  );
  return grant;
}
