import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { startServices } from '../services/lifecycle';
import type { Services } from '../services/services';
import { hydratePersistedStores } from '../services/storage/createPersistedStore';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Loads the data stored on the device, starts `services`, and only then renders `children`. */
export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([hydratePersistedStores(), services.queryPersister.restore()]).then(() =>
      setIsRestored(true),
    );
  }, [services]);

  useEffect(() => (isRestored ? startServices(services) : undefined), [isRestored, services]);

  if (!isRestored) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesProvider ancestor.');
  return services;
}
