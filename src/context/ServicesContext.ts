import { createContext, use } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
