import { useServices } from '@/context/ServicesContext';
import { watchToday } from '@/services/clock/today';

import { useWatched } from './useStored';

export const useToday = () => useWatched(watchToday(useServices().clock));
