import { FakeVideoPlayer } from '../../../dev/fakes/FakeVideoPlayer';
import { PlaybackController } from '../../../services/videos/PlaybackController';

function createPlayback() {
  const player = new FakeVideoPlayer('video.mp4');
  const savedPositionsS: number[] = [];
  const controller = new PlaybackController({
    player,
    startPositionS: 100,
    durationS: 600,
    savePosition: (positionS) => savedPositionsS.push(positionS),
  });
  return { player, controller, savedPositionsS };
}

function startPlayback() {
  const playback = createPlayback();
  playback.player.setStatus('readyToPlay');
  return playback;
}

test('plays from startPositionS once the player is ready', () => {
  const { player } = startPlayback();
  expect([player.currentTime, player.playing]).toEqual([100, true]);
});

test('does not seek again after buffering', () => {
  const { player } = startPlayback();
  player.reportTime(250);
  player.setStatus('loading');
  player.setStatus('readyToPlay');
  expect(player.currentTime).toBe(250);
});

test('saves every 10 s of playback', () => {
  const { player, savedPositionsS } = startPlayback();
  for (let timeS = 100.5; timeS < 126; timeS += 1) player.reportTime(timeS);
  expect(savedPositionsS).toEqual([110, 120]);
});

test("saves at a pause from the player's controls", () => {
  const { player, savedPositionsS } = startPlayback();
  player.reportTime(103);
  player.pause();
  expect(savedPositionsS).toEqual([103]);
});

test('ignores a time of 0 reported before the seek completes', () => {
  const { player, controller, savedPositionsS } = startPlayback();
  player.reportTime(0);
  controller.dispose();
  expect(savedPositionsS).toEqual([]);
});

test('saves durationS at the end of a shorter file', () => {
  const { player, savedPositionsS } = startPlayback();
  player.reportEnd(580);
  expect(savedPositionsS).toEqual([600]);
});

test('does not autoplay after a pause during loading', () => {
  const { player, controller } = createPlayback();
  controller.pausePlayback();
  player.setStatus('readyToPlay');
  expect(player.playing).toBe(false);
});

test('saves at dispose without using the released player', () => {
  const { player, controller, savedPositionsS } = startPlayback();
  player.reportTime(104);
  player.release();
  controller.dispose();
  expect(savedPositionsS).toEqual([104]);
});
