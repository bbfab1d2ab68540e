import { BackgroundTaskResult } from 'expo-background-task';

import { FakeHealthConnect } from '../../../dev/fakes/FakeHealthConnect';
import { DECLARED_PERMISSIONS } from '../../../dev/fakes/healthConnectRules';
import { HEALTH_DATA_TYPES } from '../../../domain/preferences';
import { createHealthStore } from '../../../platform/createHealthStore';
import { registerBackgroundSync } from '../../../platform/registerBackgroundSync';
import { systemClock } from '../../../platform/systemClock';

describe('createHealthStore', () => {
  function createStore(androidApiLevel: number | undefined) {
    const client = new FakeHealthConnect(systemClock);
    return { client, store: createHealthStore(client, { ...client.environment, androidApiLevel }) };
  }

  test.each([
    [3, 33, 'available'],
    [2, 33, 'missing'],
    [2, 34, 'outdated'],
    [1, 27, 'unsupported'],
  ])(
    'maps sdkStatus %i on API level %i to %s',
    async (sdkStatus, androidApiLevel, availability) => {
      const { client, store } = createStore(androidApiLevel);
      client.sdkStatus = sdkStatus;

      expect(await store.getAccess()).toEqual({
        availability,
        readableTypes: [],
        writableTypes: [],
      });
    },
  );

  test('is unsupported on iOS without calling the client', async () => {
    const { client, store } = createStore(undefined);
    client.failCalls('getSdkStatus');

    expect(await store.getAccess()).toMatchObject({ availability: 'unsupported' });
  });

  test('reports read and write permissions separately', async () => {
    const { client, store } = createStore(34);
    client.grantedPermissions = [
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'write', recordType: 'Distance' },
    ];

    expect(await store.getAccess()).toMatchObject({
      readableTypes: ['steps'],
      writableTypes: ['distance'],
    });
  });

  test('requests exactly the permissions of the manifest', async () => {
    const { client, store } = createStore(34);
    const requestPermission = jest.spyOn(client, 'requestPermission');
    await store.getAccess();
    await store.requestPermissions(HEALTH_DATA_TYPES);

    expect(new Set(requestPermission.mock.lastCall![0])).toEqual(new Set(DECLARED_PERMISSIONS));
  });

  test('does not request an empty permission list', async () => {
    const { client, store } = createStore(34);
    client.failCalls('requestPermission');

    await expect(store.requestPermissions([])).resolves.toBeUndefined();
  });
});

describe('registerBackgroundSync', () => {
  function registerTask(syncData: () => Promise<void>) {
    const defineTask = jest.fn();
    const registerTaskAsync = jest.fn(async () => undefined);
    registerBackgroundSync(
      {
        TaskManager: { defineTask },
        BackgroundTask: { registerTaskAsync, BackgroundTaskResult },
      },
      syncData,
    );
    const [taskName, runTask] = defineTask.mock.lastCall as [string, () => Promise<number>];
    return { taskName, runTask, registerTaskAsync };
  }

  test('schedules the task that it defined', () => {
    const { taskName, registerTaskAsync } = registerTask(async () => undefined);

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test('reports Success after the sync', async () => {
    expect(await registerTask(async () => undefined).runTask()).toBe(BackgroundTaskResult.Success);
  });

  test('reports Failed when the sync rejects', async () => {
    expect(await registerTask(() => Promise.reject(new Error('injected failure'))).runTask()).toBe(
      BackgroundTaskResult.Failed,
    );
  });
});
