import { useConnectionStatus } from './useConnectionStatus';
import { useSources } from './useSources';

/** True while the socket is connected and the server's price source is current. */
export function useIsPriceLive(): boolean {
  const isConnected = useConnectionStatus() === 'live';
  const sources = useSources().data?.items ?? [];
  return isConnected && !sources.some(({ kind, isStale }) => kind === 'prices' && isStale);
}
