import { useConnectionStatus } from './useConnectionStatus';
import { useIsPriceSourceStale } from './useSources';

/** True while the socket is connected and the server's price source is current. */
export function useIsPriceLive(): boolean {
  const isConnected = useConnectionStatus() === 'live';
  const isStale = useIsPriceSourceStale();
  return isConnected && !isStale;
}
