import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/useSetting';

/** Keeps a newcomer on First run, whatever link they came by, and everyone else off it. */
export function AfterFirstRun({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isNewcomer = useSetting('countries')[0].length === 0;
  if (isNewcomer === routeName.startsWith('(first-run)')) return children;
  return <Redirect href={isNewcomer ? '/welcome' : '/today'} />;
}
