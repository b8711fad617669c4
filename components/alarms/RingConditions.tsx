import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { LIVE_REGION } from '@/components/ui/speech';
import { ConditionIcons } from '@/constants/ConditionIcons';
import { useScheduler } from '@/hooks/useSchedule';
import { RING_CONDITIONS, type RingPermissions } from '@/services/notifier/ports';
import { spoken, t } from '@/utils/i18n';

interface Props {
  permissions: RingPermissions;
}

/** A phone without full-screen alarms is told so. Other conditions that it lacks are left out. */
const conditionsOf = (permissions: RingPermissions) =>
  RING_CONDITIONS.filter((name) => name === 'fullScreen' || permissions[name] !== 'unavailable');

export function Verdict({ permissions }: Props) {
  const count = conditionsOf(permissions).filter((name) => permissions[name] !== 'granted').length;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          name={count ? 'warning-amber' : 'alarm-on'}
          tint={count ? 'warning' : 'success'}
        />
        <Column grow gap="xxs" {...LIVE_REGION}>
          <AppText variant="heading">
            {count ? t('alarms.check.problems', { count }) : t('alarms.check.ready')}
          </AppText>
          <AppText variant="meta" ink="muted">
            {t(count ? 'alarms.check.problemsBody' : 'alarms.check.readyBody')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function ConditionList({ permissions, footnote }: Props & { footnote: string }) {
  const { request } = useScheduler();
  return (
    <Section title={t('alarms.check.phone')} footnote={footnote}>
      <RowGroup>
        {conditionsOf(permissions).map((name) => {
          const fine = permissions[name] === 'granted';
          const exists = permissions[name] !== 'unavailable';
          const title = t(`alarms.conditions.${name}.title`);
          const detail = exists
            ? t(`alarms.conditions.${name}.${fine ? 'granted' : 'blocked'}`)
            : t('alarms.conditions.needsNewerIos');
          return (
            <ListRow
              key={name}
              icon={ConditionIcons[name]}
              tint={fine ? 'success' : 'warning'}
              title={title}
              detail={detail}
              aria-label={spoken(
                title,
                t(`alarms.check.${fine ? 'fine' : 'needsAttention'}`),
                detail
              )}
              mark={fine ? <Icon name="check" ink="success" /> : undefined}
              onPress={exists ? () => request(name) : undefined}
            >
              {!fine && <Badge tint="warning" label={t('alarms.check.needsAttention')} />}
            </ListRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
