import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { countryName } from '@/data/countries/names';

import { Flag } from './Flag';

export function CountryRow({ code, ...row }: Omit<ListRowProps, 'title'> & { code: string }) {
  return <ListRow title={countryName(code)} leading={<Flag code={code} />} {...row} />;
}
