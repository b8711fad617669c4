import { createContext, use } from 'react';

import type { Services } from '@/services/services.types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('No services were handed to AppRoot');
  return services;
}
