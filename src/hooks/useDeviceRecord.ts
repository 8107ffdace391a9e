import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useDeviceState } from '../services/alerts/deviceState';
import type { DeviceRecord } from '../services/api/types';

/** Reads this device's record from the server. It is never cached, since it can be deleted. */
export function useDeviceRecord(): UseQueryResult<DeviceRecord | null> {
  const { deviceSync } = useServices();
  const confirmedSettings = useDeviceState(({ registration }) => registration?.settings);
  const isDeletionQueued = useDeviceState(({ tokensToDelete }) => tokensToDelete.length > 0);

  return useQuery({
    queryKey: ['deviceRecord', confirmedSettings, isDeletionQueued],
    queryFn: () => deviceSync.fetchRecord(),
    gcTime: 0,
    meta: { persist: false },
  });
}
