import { useServices } from '@/context/ServicesContext';
import { watchHolidays } from '@/services/holidays/book';

import { useWatched } from './useStored';

/** The holidays on this phone. To ask for a year as well, add `useHolidayYears`. */
export const useHolidays = () => useWatched(watchHolidays(useServices().vault));
