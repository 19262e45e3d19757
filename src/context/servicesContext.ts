import { createContext, use } from 'react';

import type { Storage } from '@/database/storage';
import type { Services } from '@/services/services';

export interface AppServices extends Services, Storage {
  isExcludedFromBackup: boolean;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
