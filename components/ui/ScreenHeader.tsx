import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/utils/i18n';

import { AppText } from './AppText';
import { RoundButton } from './Button';
import { PINNED_TEXT_SCALE } from './largeText';
import { Column, Row } from './Layout';

// A title that grew further would take two or three lines of a small screen for good.
const TITLE_SCALE = 1.3;

/** A screen opened by a link has nothing behind it, so it leads to Today. */
export function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/today');
}

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** A tab has a large title and no way back; a modal closes. */
  kind?: 'tab' | 'pushed' | 'modal';
  /** Buttons at the end. */
  actions?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  subtitle,
  kind = 'pushed',
  actions,
  onBack = leaveScreen,
}: HeaderProps) {
  return (
    <Row gap="md">
      {kind === 'pushed' && (
        <RoundButton icon="chevron-left" label={t('common.back')} onPress={() => onBack()} />
      )}
      {kind === 'modal' && (
        <RoundButton icon="close" label={t('common.close')} onPress={() => onBack()} />
      )}
      <Column grow gap="xxs">
        <AppText
          variant={kind === 'tab' ? 'display' : 'title'}
          role="heading"
          maxFontSizeMultiplier={TITLE_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="meta" ink="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}
