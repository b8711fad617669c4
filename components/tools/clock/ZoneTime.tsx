import type { ComponentProps } from 'react';

import { MINUTE_MS } from '@/constants/Durations';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/core/dates/format';
import { toWall } from '@/core/dates/zones';
import { useTicks } from '@/hooks/useTicks';

import { Digits } from './Digits';

interface Props extends Pick<ComponentProps<typeof Digits>, 'variant'> {
  /** Without one, the phone's. */
  zone?: string;
}

/** The time in a zone. Nothing outside it is drawn again as a minute passes. */
export function ZoneTime({ zone, ...digits }: Props) {
  const { clock, device } = useServices();
  const { time } = toWall(useTicks(MINUTE_MS, 0), zone ?? clock.zone());
  return <Digits {...digits}>{formatTime(time, device.uses24Hours)}</Digits>;
}
