import { Button } from '@/components/ui/Button';
import { interestsNeededBy } from '@/core/observances/interests';
import { useSetting } from '@/hooks/useSetting';
import { useUndoToast } from '@/hooks/useUndoToast';
import type { Observance } from '@/types/observance.types';
import { t } from '@/utils/i18n';

/** Switches on the interests that show an observance, or switches off the narrowest of them. */
export function StarButton({ observance }: { observance: Observance }) {
  const [interests, setInterests] = useSetting('interests');
  const offerUndo = useUndoToast();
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
    offerUndo(t(`observances.detail.${starred ? 'unstarDone' : 'starDone'}`, { interest }), () =>
      setInterests(interests)
    );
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
