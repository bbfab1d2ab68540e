import { buildVideo } from '../../../dev/fakes/FakeVideos';
import { buildCatalogSections } from '../../../domain/videos/catalog';
import { getResumePositionS, selectLatestPositionS } from '../../../domain/videos/positions';

test.each([
  ['2027-02-08T08:00:00Z', 1],
  ['2027-02-08T07:59:59Z', 0],
])('a video released at %s gives %i new releases on 10 March', (releasedAt, expectedCount) => {
  const { newReleases } = buildCatalogSections([buildVideo({ releasedAt })], Date.now());
  expect(newReleases).toHaveLength(expectedCount);
});

test.each([
  [0, 0],
  [594, 594],
  [595, 0],
  [600, 0],
])('position %i s of 600 s resumes at %i s', (positionS, expectedPositionS) => {
  expect(getResumePositionS(positionS, 600)).toBe(expectedPositionS);
});

test.each([
  ['the local position when it is newer', '2027-03-10T07:00:00Z', 20],
  ["the server's position when it is newer", '2027-03-10T09:00:00Z', 500],
])('selects %s', (_title, positionUpdatedAt, expectedPositionS) => {
  const localPosition = { positionS: 20, updatedAtMs: Date.now() };
  expect(selectLatestPositionS({ positionS: 500, positionUpdatedAt }, localPosition)).toBe(
    expectedPositionS,
  );
});
