import { MoonBadge } from '@/components/observances/MoonBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import type { KeptHoliday } from '@/core/days-off/daysOff.types';
import { t } from '@/utils/i18n';

const FLAGS = ['moonDependent', 'estimated', 'substitute', 'movedByUser'] as const;

export function HolidayBadges({ holidays }: { holidays: readonly KeptHoliday[] }) {
  const [moon, estimated, substitute, moved] = FLAGS.map((flag) =>
    holidays.some((holiday) => holiday[flag])
  );
  if (!moon && !estimated && !substitute) return null;
  return (
    <Row wrap gap="xs">
      {substitute && <Badge tint="international" label={t('holidays.substitute')} />}
      {estimated && <Badge tint="warning" label={t('observances.basis.estimate')} />}
      {moved && <Badge label={t('observances.basis.user')} />}
      {moon && <MoonBadge />}
    </Row>
  );
}
