import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ConditionIcons } from '@/constants/ConditionIcons';
import { useServices } from '@/context/ServicesContext';
import { useContactsAccess } from '@/hooks/useContactsAccess';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import type { Grant } from '@/services/notifier/ports';
import { t } from '@/utils/i18n';

const FOR_RINGING = ['notifications', 'fullScreen', 'exact'] as const;
const ICONS = { ...ConditionIcons, contacts: 'contacts', pictures: 'photo-library' } as const;

interface RowProps {
  name: (typeof FOR_RINGING)[number] | 'contacts' | 'pictures';
  /** `unavailable` where the system's picker needs no permission. */
  grant: Grant;
  onPress?(): void;
}

function PermissionRow({ name, grant, onPress }: RowProps) {
  return (
    <ListRow
      testID={`permission-${name}`}
      icon={ICONS[name]}
      title={t(`privacy.permissions.${name}.title`)}
      detail={t(`privacy.permissions.${name}.purpose`)}
      onPress={onPress}
    >
      <Badge
        label={t(`privacy.permissions.states.${grant}`)}
        tint={grant === 'granted' ? 'success' : 'neutral'}
      />
    </ListRow>
  );
}

export function Permissions() {
  const { device } = useServices();
  const { request } = useScheduler();
  const grants = useScheduleStatus(({ permissions }) => permissions);
  const contacts = useContactsAccess();
  const openSettings = () => void device.openSettings();
  return (
    <Section title={t('privacy.permissions.heading')} footnote={t('privacy.permissions.footnote')}>
      <RowGroup>
        {grants &&
          FOR_RINGING.filter((name) => grants[name] !== 'unavailable').map((name) => (
            <PermissionRow
              key={name}
              name={name}
              grant={grants[name]}
              onPress={grants[name] === 'granted' ? openSettings : () => request(name)}
            />
          ))}
        {contacts && (
          <PermissionRow
            name="contacts"
            grant={contacts}
            onPress={contacts === 'granted' || contacts === 'denied' ? openSettings : undefined}
          />
        )}
        <PermissionRow name="pictures" grant="unavailable" />
      </RowGroup>
    </Section>
  );
}
