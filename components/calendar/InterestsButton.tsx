import { memo, useState } from 'react';

import { InterestsSheet } from '@/components/settings/InterestsSheet';
import { RoundButton } from '@/components/ui/Button';
import { t } from '@/utils/i18n';

/** It holds its own state, so that opening the sheet does not redraw the calendar. */
export const InterestsButton = memo(function InterestsButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="tune"
        label={t('settings.interests.title')}
        onPress={() => setOpen(true)}
      />
      {open && <InterestsSheet onClose={() => setOpen(false)} />}
    </>
  );
});
