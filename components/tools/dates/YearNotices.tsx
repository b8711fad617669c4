import { Notice } from '@/components/ui/Notice';
import { yearsInWords } from '@/core/calculator/words';
import type { usePlaceHolidays } from '@/hooks/usePlaceHolidays';
import { t, type TextKey } from '@/utils/i18n';

interface Props {
  holidays: ReturnType<typeof usePlaceHolidays>;
  /** What it means for the answer that some `years` are not loaded. */
  effect: TextKey;
}

/** Says which years an answer lacks, and offers to load them. */
export function YearNotices({ holidays, effect }: Props) {
  const { state, missing, offered, load, retry } = holidays;
  const about = (key: TextKey, years: number[]) => t(key, { years: yearsInWords(years) });

  function lack() {
    const text = about(effect, missing);
    if (state === 'loading') return { text: `${text} ${t('tools.years.loading')}` };
    if (state !== 'missing')
      return { text, action: { label: about('tools.years.load', offered), onPress: load } };
    return {
      text: `${text} ${t('tools.years.connect')}`,
      action: { label: t('common.retry'), onPress: retry },
    };
  }

  return (
    <>
      {missing.length > 0 && <Notice {...lack()} />}
      {(['unrecorded', 'partial'] as const).map(
        (gap) =>
          holidays[gap].length > 0 && (
            <Notice key={gap} tint="neutral" text={about(`tools.years.${gap}`, holidays[gap])} />
          )
      )}
    </>
  );
}
