import { fireEvent, screen, within } from '@testing-library/react-native';

import type { FakeVideoPlayer } from '../../dev/fakes/FakeVideoPlayer';
import { buildVideo } from '../../dev/fakes/FakeVideos';
import { launchServices, launchSignedIn } from '../support/launchServices';
import {
  advanceTime,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  runAction,
} from '../support/renderApp';
import { startBikeSession } from '../support/startBikeSession';

async function renderStream() {
  const app = await renderApp();
  app.phone.videos.catalog = [
    buildVideo({ id: 'ride', title: 'Hill Ride', positionS: 600 }),
    buildVideo({ id: 'row', title: 'Steady Row', category: 'rowing', featured: true }),
    buildVideo({
      id: 'core',
      title: 'Core Basics',
      category: 'pilates',
      releasedAt: '2027-03-01T00:00:00Z',
    }),
  ];
  await pressControl('tab', 'Stream');
  return app;
}

async function renderCachedStream() {
  const { phone, accountServices } = await launchSignedIn();
  await accountServices.videoCatalog.loadVideos();
  phone.backend.mode = 'offline';
  await mountApp(phone, await launchServices(phone));
  await pressControl('tab', 'Stream');
  return phone;
}

function getPlayer() {
  return screen.getByTestId('video-view').props.player as FakeVideoPlayer;
}

async function renderPlayer() {
  const app = await renderStream();
  await pressButton(/^Hill Ride/);
  const player = getPlayer();
  await runAction(() => player.setStatus('readyToPlay'));
  return { ...app, player, serverVideo: app.phone.videos.catalog[0]! };
}

describe('Stream', () => {
  test('labels a card with its title, coach, category, duration and progress', async () => {
    await renderStream();
    expect(
      screen.getByLabelText('Hill Ride, A. Lee, Cycling, 30 min, 20 min left'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Featured', /^Steady Row/],
    ['New releases', /^Core Basics/],
  ])('lists only the matching video under %s', async (title, expectedName) => {
    await renderStream();
    expect(within(screen.getByLabelText(title)).getByRole('button')).toHaveAccessibleName(
      expectedName,
    );
  });

  test('filters by a category that the operator added', async () => {
    await renderStream();
    await pressControl('radio', 'Pilates');
    expect(screen.getByRole('button', { name: /A\. Lee/ })).toHaveAccessibleName(/^Core Basics/);
  });

  test('shows the cached catalog with the Offline tag after a restart', async () => {
    await renderCachedStream();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Hill Ride')).toBeOnTheScreen();
  });

  test('keeps the Offline tag during a retry', async () => {
    const phone = await renderCachedStream();
    phone.backend.mode = 'slow';
    await pressButton('Retry');
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('offers Retry offline without a cached catalog', async () => {
    const { phone } = await renderApp();
    phone.backend.mode = 'offline';
    await pressControl('tab', 'Stream');
    phone.backend.mode = 'online';
    await pressButton('Retry');
    expect(screen.getByText('Hill Ride')).toBeOnTheScreen();
  });
});

describe('Video Player', () => {
  test('resumes at the position saved on leaving', async () => {
    const { player } = await renderPlayer();
    await runAction(() => player.reportTime(604));
    await pressButton('Back');
    await pressButton(/^Hill Ride/);
    await runAction(() => getPlayer().setStatus('readyToPlay'));
    expect(getPlayer().currentTime).toBe(604);
  });

  test('pauses and saves when another tab opens', async () => {
    const { player, serverVideo } = await renderPlayer();
    await runAction(() => player.reportTime(603));
    await pressControl('tab', 'Home');
    expect([player.playing, serverVideo.positionS]).toEqual([false, 603]);
  });

  test('pauses when the app goes to the background', async () => {
    const { phone, player } = await renderPlayer();
    await runAction(() => phone.appState.setState({ isForeground: false }));
    expect(player.playing).toBe(false);
  });

  test("keeps playing in Android's fullscreen activity", async () => {
    const { phone, player } = await renderPlayer();
    fireEvent(screen.getByTestId('video-view'), 'fullscreenEnter');
    await runAction(() => phone.appState.setState({ isForeground: false }));
    expect(player.playing).toBe(true);
  });

  test('loads a new signed URL when the catalog is stale', async () => {
    const { phone } = await renderStream();
    await advanceTime(120_000);
    phone.videos.catalog[0]!.mediaUrl = 'renewed-url';
    await pressButton(/^Hill Ride/);
    expect(getPlayer().source).toBe('renewed-url');
  });

  test('keeps its player when a catalog reload changes the URL', async () => {
    const { phone, player, serverVideo } = await renderPlayer();
    await runAction(() => phone.appState.setState({ isForeground: false }));
    await advanceTime(120_000);
    serverVideo.mediaUrl = 'renewed-url';
    await runAction(() => phone.appState.setState({ isForeground: true }));
    expect(getPlayer()).toBe(player);
  });

  test('retries a playback error with a new signed URL', async () => {
    const { player, serverVideo } = await renderPlayer();
    await runAction(() => player.setStatus('error'));
    serverVideo.mediaUrl = 'renewed-url';
    await pressButton('Retry');
    expect(getPlayer().source).toBe('renewed-url');
  });

  test('says that a video has left the catalog', async () => {
    const { phone } = await renderStream();
    await advanceTime(120_000);
    phone.videos.catalog = [];
    await pressButton(/^Hill Ride/);
    expect(screen.getByText('This video is no longer available')).toBeOnTheScreen();
  });

  test('shows live metrics during a session', async () => {
    const app = await renderApp();
    await runAction(async () => {
      const bike = await startBikeSession(app);
      bike.setMetrics({ speedKmh: 36, cadence: 80, powerW: 200 });
    });
    await pressControl('tab', 'Stream');
    await pressButton(/^Hill Ride/);
    await advanceTime(3000);
    expect(screen.getByLabelText('Power: 200 W')).toBeOnTheScreen();
  });
});
