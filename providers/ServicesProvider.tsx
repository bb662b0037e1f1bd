import { createContext } from 'react';

import { useRequiredContext } from '@/providers/requiredContext';
import type { Services } from '@/services/services';

export const ServicesProvider = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesProvider, 'Services');
}
