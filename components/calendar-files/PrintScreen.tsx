import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TaskProblem } from '@/components/backup/TaskProblem';
import { MissingHolidays } from '@/components/holidays/MissingHolidays';
import { AppText } from '@/components/ui/AppText';
import { Button, RoundButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { formatDate } from '@/core/dates/format';
import { stepView } from '@/core/dates/views';
import { monthHtml } from '@/core/print/monthHtml';
import { MAX_HEADING, OBSERVANCE_CHOICES, type ObservanceChoice } from '@/core/print/monthPage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMonthPage } from '@/hooks/useMonthPage';
import { useSetting } from '@/hooks/useSetting';
import { useStored } from '@/hooks/useStored';
import { useTask } from '@/hooks/useTask';
import { useToday } from '@/hooks/useToday';
import { brandKitRecord } from '@/services/posts/posts.records';
import { t } from '@/utils/i18n';

import { PagePreview } from './PagePreview';

export function PrintScreen() {
  const { printer } = useServices();
  const task = useTask();
  const [month, setMonth] = useState(useToday());
  const [heading, setHeading] = useState(useStored(brandKitRecord)[0].name);
  const [marketDays, setMarketDays] = useState(useSetting('showMarketDays')[0]);
  const [meetings, setMeetings] = useState(false);
  const [choice, setChoice] = useState<ObservanceChoice>('all');
  const { page, fetch } = useMonthPage(month, { choice, marketDays, meetings });
  const name = formatDate(month, 'monthYear');
  useAnnouncement(name);

  const sending = (send: (html: string, name: string) => Promise<void>) => ({
    style: styles.wide,
    disabled: task.busy || fetch.state === 'loading',
    onPress: () =>
      task.run('calendarFiles.print.failed', () => send(monthHtml({ ...page, heading }), name)),
  });

  return (
    <FormScreen
      title={t('calendarFiles.print.title')}
      subtitle={t('calendarFiles.print.summary')}
      footer={
        <>
          <TaskProblem task={task} />
          <Row wrap>
            <Button
              look="quiet"
              label={t('calendarFiles.print.share')}
              {...sending(printer.sharePdf)}
            />
            <Button
              icon="print"
              label={t('calendarFiles.print.action')}
              {...sending(printer.print)}
            />
          </Row>
        </>
      }
    >
      <Column>
        <Row>
          <RoundButton
            icon="chevron-left"
            label={t('calendar.previous.month')}
            onPress={() => setMonth(stepView('month', month, -1))}
          />
          <Column grow>
            <AppText variant="heading" center aria-live="polite">
              {name}
            </AppText>
          </Column>
          <RoundButton
            icon="chevron-right"
            label={t('calendar.next.month')}
            onPress={() => setMonth(stepView('month', month, 1))}
          />
        </Row>
        <MissingHolidays {...fetch} />
        <PagePreview {...page} />
      </Column>
      <Section
        title={t('calendarFiles.print.contents')}
        footnote={t('calendarFiles.print.footnote')}
      >
        <RowGroup>
          <SwitchRow
            title={t('calendarFiles.print.marketDays')}
            value={marketDays}
            onChange={setMarketDays}
          />
          <SwitchRow
            title={t('calendarFiles.print.meetings')}
            detail={t('calendarFiles.print.meetingsDetail')}
            value={meetings}
            onChange={setMeetings}
          />
        </RowGroup>
        <ChoiceChips
          label={t('calendarFiles.print.observances')}
          options={OBSERVANCE_CHOICES.map((value) => ({
            value,
            label: t(`calendarFiles.print.choices.${value}`),
          }))}
          value={choice}
          onChange={setChoice}
        />
      </Section>
      <TextField
        label={t('calendarFiles.print.heading')}
        hint={t('calendarFiles.print.headingHint')}
        maxLength={MAX_HEADING}
        value={heading}
        onChange={setHeading}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1, minWidth: '45%' } });
