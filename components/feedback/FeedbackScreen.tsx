import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { Size } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { FEEDBACK_MAX_CHARACTERS, FEEDBACK_MAX_CODE_UNITS } from '@/core/feedback/message';
import { useStored } from '@/hooks/useStored';
import { feedbackDraftRecord } from '@/services/feedback/feedback.records';
import { openMailDraft } from '@/services/feedback/mailDraft';
import { feedbackOutbox } from '@/services/feedback/outbox';
import { characterCount } from '@/utils/characters';
import { t } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

import { Outbox } from './Outbox';

export function FeedbackScreen() {
  const services = useServices();
  const { device, supportEmail } = services;
  const toast = useToast();
  const [draft, updateDraft] = useStored(feedbackDraftRecord);
  const [problem, setProblem] = useState<string | null>(null);
  // Set from a send until the next keystroke, so that a double tap neither repeats nor scolds.
  const justSent = useRef(false);

  function type(text: string) {
    justSent.current = false;
    setProblem(null);
    void updateDraft(() => text);
  }

  async function send() {
    if (justSent.current) return;
    const outcome = feedbackOutbox(services).submit(draft);
    if ('problem' in outcome) return setProblem(outcome.problem);
    type('');
    justSent.current = true;
    toast({ text: t((await outcome.sent) ? 'feedback.thanks' : 'feedback.kept') });
  }

  const mailTo = (address: string) =>
    openMailDraft(device, address, draft).catch(() =>
      setProblem(t('feedback.noMailApp', { address }))
    );

  return (
    <FormScreen
      title={t('feedback.title')}
      subtitle={t('settings.version', { version: device.appVersion })}
      footer={<Button icon="send" label={t('feedback.send')} onPress={send} />}
    >
      <Column gap="md">
        <TextField
          multiline
          label={t('feedback.label')}
          placeholder={t('feedback.placeholder')}
          value={draft}
          onChange={type}
          maxLength={FEEDBACK_MAX_CODE_UNITS}
          error={problem}
          hint={t('feedback.length', {
            length: withThousands(characterCount(draft.trim())),
            max: withThousands(FEEDBACK_MAX_CHARACTERS),
          })}
          style={styles.message}
        />
        <AppText variant="note" ink="muted">
          {t('feedback.privacy')}
        </AppText>
        {supportEmail && (
          <Button
            inline
            look="outline"
            icon="mail-outline"
            label={t('feedback.mail')}
            onPress={() => mailTo(supportEmail)}
          />
        )}
      </Column>
      <Outbox />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: Size.input * 3, maxHeight: Size.input * 4 },
});
