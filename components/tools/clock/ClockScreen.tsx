import { router, useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { t } from '@/utils/i18n';

import { StopwatchView } from './StopwatchView';
import { TimerView } from './TimerView';
import { WorldView } from './WorldView';

const VIEWS = ['timer', 'stopwatch', 'world'] as const;

export function ClockScreen() {
  const asked = useLocalSearchParams<{ view?: string }>().view;
  const view = VIEWS.find((name) => name === asked) ?? 'timer';
  return (
    <Screen
      ownScrolling
      title={t('tools.clock.title')}
      toolbar={
        <Segments
          label={t('tools.clock.title')}
          options={VIEWS.map((value) => ({ value, label: t(`tools.clock.views.${value}`) }))}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
      }
    >
      {view === 'timer' && <TimerView />}
      {view === 'stopwatch' && <StopwatchView />}
      {view === 'world' && <WorldView />}
    </Screen>
  );
}
