import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, RoundButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { Space } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import { toWall } from '@/core/dates/zones';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useStored, useWatched } from '@/hooks/useStored';
import { useUndoToast } from '@/hooks/useUndoToast';
import { feedbackRecord, type KeptMessage } from '@/services/feedback/feedback.records';
import { feedbackOutbox } from '@/services/feedback/outbox';
import { spoken, t } from '@/utils/i18n';

const WORDS_SPOKEN = 6;

/** The messages that are waiting, and the last few that were sent. */
export const Outbox = memo(function Outbox() {
  const services = useServices();
  const outbox = feedbackOutbox(services);
  const sending = useWatched(outbox.sending);
  const [messages, update] = useStored(feedbackRecord);
  const dateLine = useDateLine();
  const offerUndo = useUndoToast();
  const queued = messages.filter(({ state }) => state === 'queued');
  const sent = messages.filter(({ state }) => state === 'sent').reverse();

  function remove(message: KeptMessage) {
    const others = (all: KeptMessage[]) => all.filter(({ id }) => id !== message.id);
    void update(others);
    ignoreSecondTap();
    offerUndo(t('feedback.removed'), () => update((all) => [...others(all), message]));
  }

  function row(message: KeptMessage) {
    const waiting = message.state === 'queued';
    const { date } = toWall(Date.parse(message.createdAt), services.clock.zone());
    return (
      <Row key={message.id} gap="md" style={styles.row}>
        <IconTile
          name={waiting ? 'schedule' : 'check'}
          tint={waiting ? 'warning' : 'success'}
          size="small"
        />
        <Column grow gap="xxs">
          <AppText variant="note" numberOfLines={3}>
            {message.text}
          </AppText>
          <AppText variant="meta" ink="muted">
            {waiting && sending === message.id ? t('feedback.sending') : dateLine(date)}
          </AppText>
        </Column>
        {waiting && (
          <RoundButton
            look="plain"
            icon="delete-outline"
            label={spoken(
              t('feedback.remove'),
              message.text.trim().split(/\s+/, WORDS_SPOKEN).join(' ')
            )}
            disabled={sending === message.id}
            onPress={() => remove(message)}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      {queued.length > 0 && (
        <Section testID="queued" title={t('feedback.waiting')} footnote={t('feedback.waitingNote')}>
          <RowGroup>
            {queued.map(row)}
            <Button
              inline
              look="plain"
              label={t('common.retry')}
              disabled={!!sending}
              onPress={outbox.flush}
            />
          </RowGroup>
        </Section>
      )}
      {sent.length > 0 && (
        <Section testID="sent" title={t('feedback.sent')}>
          <RowGroup>{sent.map(row)}</RowGroup>
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({ row: { padding: Space.md } });
