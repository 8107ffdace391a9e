import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ErrorBody, Subscription } from '../services/api/types';
import { getChannelKey } from '../services/socket/LiveConnection';
import type { LiveEventHandlers, LiveEvents } from '../services/socket/socket';

/**
 * Delivers the events of `subscription` to `handlers` while the screen is focused. `refusal` is
 * the server's reason if it refused the subscription.
 */
export function useLiveSubscription(
  subscription: Subscription,
  handlers: LiveEventHandlers,
): { refusal: ErrorBody | null } {
  const { liveConnection } = useServices();
  const isFocused = useIsFocused();
  const channelKey = getChannelKey(subscription);
  const [refused, setRefused] = useState<{ channelKey: string; error: ErrorBody } | null>(null);

  const latest = useRef({ subscription, handlers });
  useEffect(() => {
    latest.current = { subscription, handlers };
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    return liveConnection.subscribe(latest.current.subscription, {
      onEvent<Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]) {
        latest.current.handlers[name]?.(payload);
      },
      onAcknowledge: (error) => setRefused(error && { channelKey, error }),
    });
  }, [channelKey, isFocused, liveConnection]);

  return { refusal: refused?.channelKey === channelKey ? refused.error : null };
}
