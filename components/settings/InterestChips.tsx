import { ToggleChips, type Option } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { KINDS, RELIGIONS, type InterestKey, type Kind } from '@/types/observance.types';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

interface Props {
  values: readonly InterestKey[];
  onChange(values: InterestKey[]): void;
}

const option = (value: InterestKey, tint: Kind): Option<InterestKey> => ({
  value,
  tint,
  label: t(`observances.interests.${value}`),
});

export function InterestChips({ values, onChange }: Props) {
  // A religion shows nothing without its kind, so choosing one brings the kind along.
  function toggleReligion(key: InterestKey) {
    const next = toggled(values, key);
    onChange(next.includes(key) && !next.includes('religious') ? [...next, 'religious'] : next);
  }

  return (
    <>
      <Section title={t('settings.interests.kinds')}>
        <ToggleChips
          label={t('settings.interests.kinds')}
          options={KINDS.map((kind) => option(kind, kind))}
          values={values}
          onToggle={(key) => onChange(toggled(values, key))}
        />
      </Section>
      <Section
        title={t('settings.interests.religions')}
        footnote={t('settings.interests.religionsNote')}
      >
        <ToggleChips
          label={t('settings.interests.religions')}
          options={[...RELIGIONS, 'saints' as const].map((key) => option(key, 'religious'))}
          values={values}
          onToggle={toggleReligion}
        />
      </Section>
    </>
  );
}
