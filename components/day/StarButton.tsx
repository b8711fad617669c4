import { Button } from '@/components/ui/Button';
import { useToast } from '@/context/ToastContext';
import { interestsNeededBy } from '@/core/observances/interests';
import { useSetting } from '@/hooks/useSetting';
import type { Observance } from '@/types/observance.types';
import { t } from '@/utils/i18n';

/** Switches on the interests that show an observance, or switches off the narrowest of them. */
export function StarButton({ observance }: { observance: Observance }) {
  const [interests, setInterests] = useSetting('interests');
  const toast = useToast();
  const needed = interestsNeededBy(observance);
  const narrowest = needed.at(-1) ?? observance.kind;
  const starred = needed.every((key) => interests.includes(key));
  const interest = t(`observances.interests.${narrowest}`);

  function toggle() {
    setInterests(
      starred
        ? interests.filter((key) => key !== narrowest)
        : [...new Set([...interests, ...needed])]
    );
    toast({
      text: t(`observances.detail.${starred ? 'unstarDone' : 'starDone'}`, { interest }),
      action: { label: t('common.undo'), onPress: () => setInterests(interests) },
    });
  }

  return (
    <Button
      inline
      look="quiet"
      icon={starred ? 'star' : 'star-border'}
      label={t(`observances.detail.${starred ? 'starred' : 'star'}`, { interest })}
      onPress={toggle}
    />
  );
}
