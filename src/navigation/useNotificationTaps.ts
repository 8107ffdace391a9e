import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { openAlert } from './openAlert';
import { useAppNavigation } from './routes';

/** Opens each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { pushGateway } = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () => pushGateway.onOpen((alert) => openAlert(navigation, alert)),
    [navigation, pushGateway],
  );
}
