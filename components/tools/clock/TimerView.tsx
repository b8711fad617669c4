import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

import { AlarmStyleNotice } from '@/components/alarms/AlarmStyleNotice';
import { ConditionNotice, FailureNotice } from '@/components/alarms/ScheduleNotices';
import { AppText } from '@/components/ui/AppText';
import { Sections } from '@/components/ui/Screen';
import { moveFocusTo } from '@/components/ui/speech';
import { useServices } from '@/context/ServicesContext';
import { lengthInWords } from '@/core/clocks/length';
import { formatTime } from '@/core/dates/format';
import { toWall } from '@/core/dates/zones';
import { useTimer } from '@/hooks/useTimer';
import { dotted, t } from '@/utils/i18n';

import { ControlPair } from './ControlPair';
import { TimerDial } from './TimerDial';
import { TimerSetup } from './TimerSetup';

export function TimerView() {
  const controls = useTimer();
  const { timer, start } = controls;
  const idle = timer.state === 'idle';
  const wasIdle = useRef(idle);
  const mainButton = useRef<View>(null);
  // Starting or ending the timer replaces every control, the focused one too.
  useEffect(() => {
    if (wasIdle.current !== idle) moveFocusTo(mainButton.current);
    wasIdle.current = idle;
  }, [idle]);

  return (
    <Sections>
      <ConditionNotice condition="notifications" text={t('tools.timer.denied')} />
      <ConditionNotice condition="exact" text={t('tools.timer.inexact')} />
      <FailureNotice />
      {idle ? (
        <TimerSetup mainButton={mainButton} lastMs={timer.lengthMs} onStart={start} />
      ) : (
        <Countdown mainButton={mainButton} {...controls} />
      )}
      <AlarmStyleNotice />
    </Sections>
  );
}

function Countdown({
  timer,
  isOver,
  start,
  pause,
  resume,
  stop,
  cancel,
  mainButton,
}: ReturnType<typeof useTimer> & { mainButton: Ref<View> }) {
  const { clock, device } = useServices();

  function status() {
    if (isOver) return t('tools.timer.over');
    if (timer.state !== 'running') return t('tools.timer.paused');
    const { time } = toWall(timer.endsAt, clock.zone());
    return t('tools.timer.ringsAt', { time: formatTime(time, device.uses24Hours) });
  }

  return (
    <>
      <TimerDial timer={timer} />
      <AppText variant="row" ink={isOver ? 'accent' : 'muted'} center aria-live="polite">
        {dotted(lengthInWords(timer.lengthMs), status())}
      </AppText>
      {isOver ? (
        <ControlPair
          second={{ label: t('tools.timer.again'), onPress: () => start(timer.lengthMs) }}
          main={{ icon: 'stop', label: t('tools.timer.stop'), onPress: stop }}
        />
      ) : (
        <ControlPair
          second={{ label: t('common.cancel'), onPress: cancel }}
          main={
            timer.state === 'running'
              ? { icon: 'pause', label: t('tools.clock.pause'), onPress: pause, ref: mainButton }
              : { icon: 'play-arrow', label: t('tools.clock.resume'), onPress: resume }
          }
        />
      )}
    </>
  );
}
