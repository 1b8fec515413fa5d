import { use } from 'react';

import type { Services } from './Services';
import { ServicesContext } from './ServicesProvider';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
