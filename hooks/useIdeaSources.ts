import { useServices } from '@/context/ServicesContext';
import { watchIdeaSources } from '@/services/posts/ideas';

import { useWatched } from './useStored';

export const useIdeaSources = () => useWatched(watchIdeaSources(useServices().vault));
