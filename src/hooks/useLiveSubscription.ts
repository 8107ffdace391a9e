import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ErrorBody, Subscription } from '../services/api/types';
import { getChannelKey } from '../services/socket/LiveConnection';
import type { LiveEventHandlers, LiveEvents } from '../services/socket/socket';

interface Handlers extends LiveEventHandlers {
  /** Called when the screen regains focus. Events sent in the meantime were not received. */
  onResume?: () => void;
}

/**
 * Delivers the events of `subscription` to `handlers` while the screen is focused. `refusal` is
 * the server's reason if it refused the subscription.
 */
export function useLiveSubscription(
  subscription: Subscription | null,
  handlers: Handlers,
): { refusal: ErrorBody | null } {
  const { liveConnection } = useServices();
  const isFocused = useIsFocused();
  const channelKey = subscription && getChannelKey(subscription);
  const [refused, setRefused] = useState<{ channelKey: string; error: ErrorBody } | null>(null);

  const latest = useRef({ subscription, handlers });
  useEffect(() => {
    latest.current = { subscription, handlers };
  });

  useEffect(() => {
    if (!isFocused || channelKey === null || latest.current.subscription === null) return undefined;
    return liveConnection.subscribe(latest.current.subscription, {
      onEvent<Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]) {
        const eventHandlers: LiveEventHandlers = latest.current.handlers;
        eventHandlers[name]?.(payload);
      },
      onAcknowledge: (error) => setRefused(error && { channelKey, error }),
    });
  }, [channelKey, isFocused, liveConnection]);

  const wasFocused = useRef(isFocused);
  useEffect(() => {
    if (isFocused && !wasFocused.current) latest.current.handlers.onResume?.();
    wasFocused.current = isFocused;
  }, [isFocused]);

  return { refusal: refused?.channelKey === channelKey ? refused.error : null };
}
