import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakePushSystem } from '../../../dev/push/FakePushSystem';
import { createTestServices } from '../../../test/createTestServices';
import { setAppState, setOnline } from '../../../test/device';
import { FakeAlertApi } from '../../../test/fakes/FakeAlertApi';
import { buildAlert } from '../../../test/fixtures/alerts';
import { updatePreferences } from '../../hooks/usePreferences';
import type { IndicatorAlert } from '../api/types';
import { startServices } from '../lifecycle';
import { hydratePersistedStores } from '../storage/createPersistedStore';
import { useAlertHistory } from './alertHistory';
import { updateAlertPreferences, useAlertPreferences } from './alertPreferences';
import type { DeviceSync } from './DeviceSync';
import { useDeviceState } from './deviceState';

const CPI_ALERT: IndicatorAlert = { indicatorCode: 'cpi', enabled: true, leads: [15] };

let api: FakeAlertApi;
let pushSystem: FakePushSystem;
let deviceSync: DeviceSync;
let closeApp: () => void;

const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);
const getHistoryIds = () => useAlertHistory.getState().entries.map(({ id }) => id);

async function launchApp() {
  await hydratePersistedStores();
  const { services } = createTestServices({ api, pushSystem });
  deviceSync = services.deviceSync;
  closeApp = startServices(services);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = new FakeAlertApi();
  pushSystem = new FakePushSystem();
  await launchApp();
});

afterEach(() => closeApp());

describe('while alerts are off', () => {
  test('an edit and an indicator alert stay on the device', async () => {
    updateAlertPreferences({ groupingMinutes: 15 });
    await deviceSync.saveIndicatorAlert(CPI_ALERT);
    await advanceTime();

    expect(api.requests).toEqual([]);
    expect(useAlertPreferences.getState().indicatorAlerts).toEqual([CPI_ALERT]);
  });

  test('enabling registers the indicator alerts that were saved before', async () => {
    await deviceSync.saveIndicatorAlert(CPI_ALERT);

    await deviceSync.enable();

    expect(api.record?.settings.indicatorAlerts).toEqual([CPI_ALERT]);
  });

  test('enabling without a push token reports that pushes are unavailable', async () => {
    pushSystem.setToken(null);

    expect(await deviceSync.enable()).toBe('unavailable');
  });

  test('a registration whose response is lost is deleted again', async () => {
    api.on('POST', '/v1/device', ({ body }) => {
      api.recordsByToken.set(pushSystem.token!, body);
      return new Promise(() => {});
    });

    const result = deviceSync.enable();
    await advanceTime(11_000);

    expect(await result).toBe('failed');
    expect(api.record).toBeUndefined();
  });
});

describe('while alerts are on', () => {
  beforeEach(() => deviceSync.enable());

  test('quick edits reach the server as one update', async () => {
    updateAlertPreferences({ groupingMinutes: 15 });
    updateAlertPreferences({ minNotionalUsd: 500_000 });
    await advanceTime();

    expect(api.getRequests('PUT', '/v1/device')).toHaveLength(1);
    expect(api.record?.settings).toMatchObject({ groupingMinutes: 15, minNotionalUsd: 500_000 });
  });

  test('a changed language reaches the server', async () => {
    updatePreferences({ language: 'ko' });
    await advanceTime();

    expect(api.record?.settings.language).toBe('ko');
  });

  test('a failed update is reported and retried', async () => {
    api.fail('PUT', '/v1/device');
    updateAlertPreferences({ groupingMinutes: 0 });
    await advanceTime();
    expect(deviceSync.statusStore.getState().hasUnsavedChanges).toBe(true);

    api.restoreRoutes();
    await advanceTime(30_000);

    expect(api.record?.settings.groupingMinutes).toBe(0);
    expect(deviceSync.statusStore.getState().hasUnsavedChanges).toBe(false);
  });

  test('a deletion queued offline is sent after a relaunch', async () => {
    setOnline(false);
    await deviceSync.disable();
    closeApp();
    expect(api.record).toBeDefined();

    setOnline(true);
    await launchApp();

    expect(api.record).toBeUndefined();
    expect(useDeviceState.getState()).toMatchObject({ registration: null, tokensToDelete: [] });
  });

  test('enabling again cancels a queued deletion', async () => {
    api.fail('DELETE', '/v1/device');
    await deviceSync.disable();
    await deviceSync.enable();

    api.restoreRoutes();
    await advanceTime(60_000);

    expect(api.record).toBeDefined();
  });

  test('an update in flight does not restore the record after switching off', async () => {
    api.stall('PUT', '/v1/device');
    updateAlertPreferences({ groupingMinutes: 0 });
    await advanceTime();

    void deviceSync.disable();
    await advanceTime(60_000);

    expect(api.record).toBeUndefined();
    expect(api.requests.at(-1)?.method).toBe('DELETE');
  });

  test('a rotated token replaces the old record', async () => {
    pushSystem.setToken('b'.repeat(64));
    await advanceTime();

    expect([...api.recordsByToken.keys()]).toEqual(['b'.repeat(64)]);
  });

  test('a permission revoked in the background deletes the record on resume', async () => {
    setAppState('background');
    await advanceTime();
    pushSystem.setPermission('denied');

    setAppState('active');
    await advanceTime();

    expect(api.record).toBeUndefined();
    expect(useDeviceState.getState()).toMatchObject({ registration: null, isBlocked: true });
  });

  test('a corrupt stored registration deletes the record on launch', async () => {
    closeApp();
    await AsyncStorage.setItem('tidemark.store.device', '{');

    await launchApp();

    expect(api.record).toBeUndefined();
  });

  test('a record that the server lost is created again on launch', async () => {
    closeApp();
    api.recordsByToken.clear();

    await launchApp();

    expect(api.record).toBeDefined();
  });

  test('a launch merges the tray with the alerts since registration, by id', async () => {
    closeApp();
    const now = Date.now();
    const shown = buildAlert({ id: 'shown', time: now + 2 });
    pushSystem.deliverPush(shown);
    pushSystem.deliverPush(buildAlert({ id: 'test', type: 'test', time: now + 3 }));
    api.alerts = [
      shown,
      buildAlert({ id: 'dismissed', time: now + 1 }),
      buildAlert({ id: 'beforeRegistration', time: now - 1 }),
    ];

    await launchApp();

    expect(getHistoryIds()).toEqual(['test', 'shown', 'dismissed']);
  });

  test('history is recovered with the old settings before new ones are saved', async () => {
    const effectiveAt = api.record?.updatedAt;
    updateAlertPreferences({ groupingMinutes: 0 });
    await advanceTime();

    expect(api.requests.slice(-2)).toMatchObject([
      { path: '/v1/alert-matches', body: { effectiveAt, settings: { groupingMinutes: 60 } } },
      { path: '/v1/device', body: { settings: { groupingMinutes: 0 } } },
    ]);
  });

  test('an indicator alert that reaches the server after its timeout is reverted', async () => {
    api.stall('POST', '/v1/alert-matches');
    const onError = jest.fn();

    deviceSync.saveIndicatorAlert(CPI_ALERT).catch(onError);
    await advanceTime(10_000);
    expect(onError).toHaveBeenCalled();
    api.restoreRoutes();
    await advanceTime(30_000);

    expect(useAlertPreferences.getState().indicatorAlerts).toEqual([]);
    expect(api.record?.settings.indicatorAlerts).toEqual([]);
  });
});
