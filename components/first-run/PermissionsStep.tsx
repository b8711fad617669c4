import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ConditionIcons } from '@/constants/ConditionIcons';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { t } from '@/utils/i18n';

const ASKED = ['notifications', 'fullScreen'] as const;

export function PermissionsStep() {
  const { request } = useScheduler();
  const permissions = useScheduleStatus((status) => status.permissions);
  return (
    <RowGroup>
      {ASKED.filter((condition) => permissions?.[condition] !== 'unavailable').map((condition) => {
        const name = t(`alarms.conditions.${condition}.title`);
        const granted = permissions?.[condition] === 'granted';
        return (
          <ListRow
            key={condition}
            icon={ConditionIcons[condition]}
            tint={granted ? 'success' : 'accent'}
            title={name}
            detail={t(`alarms.firstRun.${condition}`)}
            actions={
              !granted && (
                <Button
                  inline
                  look="outline"
                  label={t('alarms.banner.allow')}
                  aria-label={t('alarms.firstRun.allow', { name })}
                  onPress={() => request(condition)}
                />
              )
            }
          >
            {granted && <Badge tint="success" icon="check" label={t('alarms.firstRun.allowed')} />}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
