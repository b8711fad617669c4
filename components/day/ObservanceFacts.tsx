import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { addDays } from '@/core/dates/civil';
import { keepersOf } from '@/data/countries/places';
import { catalogue } from '@/data/observances/catalogue';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useViewer } from '@/hooks/useSetting';
import type { Occurrence } from '@/types/observance.types';
import { firstFew, spoken, t } from '@/utils/i18n';

const COUNTRIES_NAMED = 8;

export function ObservanceFacts({ occurrence: { observance, date } }: { occurrence: Occurrence }) {
  const viewer = useViewer();
  const dateLine = useDateLine();
  const { about, otherNames, sources } = catalogue.notes(observance.id);
  const next = catalogue.next(observance.id, addDays(date, 1), viewer);

  const facts = [
    ['otherNames', spoken(...otherNames)],
    ['keptIn', firstFew(keepersOf(observance, viewer), COUNTRIES_NAMED)],
    ['since', observance.firstYear],
    ['nextDate', next && dateLine(next.date)],
    ['source', sources.map(({ title }) => title).join('; ')],
  ] as const;

  return (
    <>
      {about && <AppText variant="note">{about}</AppText>}
      {observance.moonDependent && (
        <AppText variant="note">{t('observances.detail.moonAdvice')}</AppText>
      )}
      <Column gap="xs">
        {facts.map(
          ([name, value]) =>
            !!value && (
              <AppText key={name} variant="meta" ink="muted">
                <AppText variant="chip">
                  {t('observances.detail.fact', { name: t(`observances.detail.${name}`) })}
                </AppText>
                {value}
              </AppText>
            )
        )}
      </Column>
    </>
  );
}
