import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useSupporter } from '@/hooks/useSupporter';
import { t } from '@/utils/i18n';

/** Asks for support under `title`, or gives thanks for it. */
export function SupportPitch({ title, children }: { title: string; children?: ReactNode }) {
  const supporter = useSupporter();
  return (
    <Hero>
      <Row gap="md">
        <IconTile name={supporter ? 'favorite' : 'volunteer-activism'} tint="accent" />
        <Column grow>
          <AppText variant="heading" role="heading" aria-level={2}>
            {supporter ? t('support.thanks') : title}
          </AppText>
        </Column>
      </Row>
      <AppText variant="note">{t(supporter ? 'support.thanksBody' : 'support.pitch')}</AppText>
      {children}
    </Hero>
  );
}

/** The way to Support from More. */
export function SupportHero() {
  const supporter = useSupporter();
  return (
    <SupportPitch title={t('support.title')}>
      <Button
        look={supporter ? 'quiet' : 'filled'}
        label={t(supporter ? 'support.openOwn' : 'support.open')}
        onPress={() => router.navigate('/support')}
      />
    </SupportPitch>
  );
}
