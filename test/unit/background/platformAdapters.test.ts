import { FakeBackgroundActions } from '../../../dev/fakes/FakeBackgroundActions';
import { FakeNotifications } from '../../../dev/fakes/FakeNotifications';
import { createForegroundService } from '../../../platform/createForegroundService';
import { createNotifications } from '../../../platform/createNotifications';
import { systemClock } from '../../../platform/systemClock';
import { TimeoutError } from '../../../utils/clock';

const TEXT = { title: 'Title', body: 'Body' };

describe('createForegroundService', () => {
  test('starts a connectedDevice service that links to Live Session', async () => {
    const library = new FakeBackgroundActions();

    await createForegroundService(library, systemClock).startService(TEXT);

    expect(library.runningService).toMatchObject({
      foregroundServiceType: ['connectedDevice'],
      linkingURI: 'stillmile://live',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
    });
  });

  test('cancels a start whose task does not run within 10 s', async () => {
    const library = new FakeBackgroundActions();
    library.startBehavior = 'deferred';
    const start = createForegroundService(library, systemClock).startService(TEXT);

    await Promise.all([
      expect(start).rejects.toThrow(TimeoutError),
      jest.advanceTimersByTimeAsync(10_000),
    ]);
    library.launchService();

    expect(library.runningService).toBeUndefined();
  });
});

describe('createNotifications', () => {
  test.each([true, false])('resolves requestPermission to %s', async (isGranted) => {
    const library = new FakeNotifications();
    library.isPermissionGranted = isGranted;

    expect(await createNotifications(library).requestPermission()).toBe(isGranted);
  });

  test('posts an alert on a channel of high importance', async () => {
    const library = new FakeNotifications();

    await createNotifications(library).showAlert(TEXT, 'Alerts');

    expect(library.listVisibleNotifications()).toMatchObject([
      { ...TEXT, channel: { name: 'Alerts', importance: library.AndroidImportance.HIGH } },
    ]);
  });

  test('dismisses an alert whose showAlert call is still pending', async () => {
    const library = new FakeNotifications();
    const notifications = createNotifications(library);

    await Promise.all([notifications.showAlert(TEXT, 'Alerts'), notifications.dismissAlert()]);

    expect(library.listVisibleNotifications()).toEqual([]);
  });
});
