import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useSetting } from '@/hooks/useSetting';
import { DEFAULT_SETTINGS } from '@/services/settings/settings.records';
import { t } from '@/utils/i18n';

import { InterestChips } from './InterestChips';

/** Edits wait for Apply. */
export function InterestsSheet({ onClose }: { onClose(): void }) {
  const [saved, save] = useSetting('interests');
  const [chosen, setChosen] = useState(saved);

  function apply() {
    save(chosen);
    onClose();
  }

  return (
    <Sheet
      title={t('settings.interests.title')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            look="quiet"
            label={t('settings.interests.reset')}
            onPress={() => setChosen(DEFAULT_SETTINGS.interests)}
            style={styles.reset}
          />
          <Button label={t('settings.interests.apply')} onPress={apply} style={styles.apply} />
        </Row>
      }
    >
      <InterestChips values={chosen} onChange={setChosen} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: { flexGrow: 1 },
  apply: { flexGrow: 4 },
});
