import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/utils/i18n';

const MAKERS = [
  ['transsion', /tecno|infinix|itel/],
  ['xiaomi', /xiaomi|redmi|poco/],
  ['samsung', /samsung/],
] as const;

/** The advice for this phone's maker, or all of it, since other makers' settings are much alike. */
export function MakerAdvice({ maker }: { maker: string }) {
  const { device } = useServices();
  const own = MAKERS.filter(([, brands]) => brands.test(maker));
  return (
    <Section title={t('alarms.makers.title')} footnote={t('alarms.makers.note')}>
      <RowGroup>
        {(own.length > 0 ? own : MAKERS).map(([name]) => (
          <ListRow
            key={name}
            icon="smartphone"
            title={t(`alarms.makers.${name}.name`)}
            detail={t(`alarms.makers.${name}.steps`)}
          />
        ))}
      </RowGroup>
      <Button
        inline
        look="quiet"
        label={t('common.openSettings')}
        onPress={() => device.openSettings()}
      />
    </Section>
  );
}
