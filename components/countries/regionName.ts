import { regionsOf } from '@/data/countries/regions';
import { t } from '@/utils/i18n';

/** A region that the server knows and this release does not is shown by its code. */
export function regionName(code: string | null): string {
  if (code === null) return t('holidays.regions.whole');
  return regionsOf(code.slice(0, 2)).find((region) => region.code === code)?.name ?? code;
}
