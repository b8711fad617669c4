import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Links } from '@/constants/Links';
import { t } from '@/utils/i18n';

export function RemindButton(start: NonNullable<Parameters<typeof Links.newReminder>[0]>) {
  return (
    <Button
      inline
      look="quiet"
      icon="notifications"
      label={t('observances.detail.remind')}
      onPress={() => router.navigate(Links.newReminder(start))}
    />
  );
}
