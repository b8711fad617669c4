import { Badge } from '@/components/ui/Badge';
import { t } from '@/utils/i18n';

export const MoonBadge = () => <Badge icon="nightlight-round" label={t('observances.moon')} />;
