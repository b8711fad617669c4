import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { hasLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Layout';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import { TopicIcons } from '@/constants/TopicIcons';
import { useViewer } from '@/hooks/useSetting';
import type { Occurrence } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import { describeOccurrence } from './describe';
import { MoonBadge } from './MoonBadge';

interface Props extends Omit<ListRowProps, 'title'> {
  occurrence: Occurrence;
  /** Its date in words, for a list that spans several. */
  when?: string;
}

/** Opens Day detail, unless it is given another `onPress`. */
export function ObservanceRow({ occurrence, when, children, ...row }: Props) {
  const { observance, date, basis } = occurrence;
  return (
    <ListRow
      testID="observance"
      title={observance.name}
      detail={describeOccurrence(occurrence, useViewer())}
      leading={
        !hasLargeText() && (
          <IconTile name={TopicIcons[observance.topics[0] ?? 'culture']} tint={observance.kind} />
        )
      }
      onPress={() => router.navigate(Links.day(date, observance.id))}
      {...row}
    >
      {!!when && <AppText variant="chip">{when}</AppText>}
      {children}
      <Row wrap gap="xs">
        <Badge label={t(`observances.kinds.${observance.kind}`)} tint={observance.kind} />
        {observance.moonDependent && <MoonBadge />}
        {basis !== 'rule' && <Badge label={t(`observances.basis.${basis}`)} />}
      </Row>
    </ListRow>
  );
}
