import { createTestServices } from '../../test/createTestServices';
import { setNetworkType } from '../../test/device';
import { startServices } from './lifecycle';

test('a switch from Wi-Fi to cellular replaces the socket', () => {
  const { services, socket } = createTestServices({});
  const stopServices = startServices(services);
  setNetworkType('wifi');

  setNetworkType('cellular');
  stopServices();

  expect(socket.connectCount).toBe(2);
});
