import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { countryName, flagOf } from '@/data/countries/names';

export function CountryRow({ code, ...row }: Omit<ListRowProps, 'title'> & { code: string }) {
  return (
    <ListRow
      title={countryName(code)}
      leading={
        <AppText aria-hidden variant="display">
          {flagOf(code)}
        </AppText>
      }
      {...row}
    />
  );
}
