import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import type { SocketStatus } from '../services/socket/LiveConnection';
import { useIsOnline } from './useIsOnline';

export type ConnectionStatus = SocketStatus | 'offline';

export function useConnectionStatus(): ConnectionStatus {
  const socketStatus = useStore(useServices().liveConnection.statusStore);
  return useIsOnline() ? socketStatus : 'offline';
}
