import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildSessionWithSamples, storeSession } from '../support/buildSession';
import { buildTcx } from '../support/buildTcx';
import type { SelectedFile } from '../support/FakeFileExchange';
import { launchSignedIn } from '../support/launchServices';
import { mountApp, pressButton, renderApp, runAction } from '../support/renderApp';
import { startBikeSession } from '../support/startBikeSession';
import { openHistory } from '../support/trainingActions';

async function renderAppWithRide() {
  const app = await launchSignedIn();
  const { session, samples } = buildSessionWithSamples({ durationS: 120, hcSyncState: 'off' });
  await storeSession(app.accountServices.database, session, samples);
  app.accountServices.sessionChanges.emit({ type: 'saved', session });
  await mountApp(app.phone, app.services);
  return app;
}

async function openRideSummary() {
  await openHistory();
  await pressButton(/^Bike, /);
}

async function pickFiles(buttonName: RegExp, files: SelectedFile[]) {
  const { phone } = await renderApp();
  phone.fileExchange.selectedFiles = files;
  await pressButton('Settings');
  await pressButton(buttonName);
}

function listVisibleTexts() {
  return screen
    .getAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
}

test('Summary shares one file per format', async () => {
  const { phone } = await renderAppWithRide();
  await openRideSummary();
  for (const format of ['FIT', 'TCX', 'CSV']) await pressButton(`Export as ${format}`);
  expect(phone.fileExchange.sharedFiles.map(({ name }) => name)).toEqual([
    'stillmile-2027-03-10-0800.fit',
    'stillmile-2027-03-10-0800.tcx',
    'stillmile-2027-03-10-0800.csv',
  ]);
});

test('an import reports its count and the reason for each omitted file', async () => {
  const content = buildTcx();
  await pickFiles(/^Import workouts/, [
    { name: 'ride.tcx', content },
    { name: 'copy.tcx', content },
    { name: 'cut.tcx', content: content.slice(0, -30) },
  ]);
  expect(screen.getByText('1 workout imported')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Skipped: you already have a workout at that time .*18:00/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^This file is damaged or incomplete/)).toBeOnTheScreen();
});

test('History lists an imported workout under the chosen machine kind', async () => {
  await pickFiles(/^Import workouts/, [
    { name: 'other.tcx', content: buildTcx(undefined, 'Other') },
  ]);
  await pressButton('Rower');
  await pressButton('Done');
  await pressButton('Back');
  await openHistory();
  expect(screen.getByRole('button', { name: /^Rower, .*1:00, 300 m$/ })).toBeOnTheScreen();
});

test('a restore into an empty install gives an identical Summary', async () => {
  const { phone, accountServices } = await renderAppWithRide();
  await runAction(() => accountServices.updatePreferences({ timeFormat: '12h' }));
  await pressButton('Settings');
  await pressButton('Back up my data');
  await pressButton('Back');
  await openRideSummary();
  const expectedTexts = listVisibleTexts();
  screen.unmount();

  await pickFiles(/^Restore a backup/, phone.fileExchange.sharedDatabases);
  expect(screen.getByLabelText('Workouts: 1')).toBeOnTheScreen();
  await pressButton('Restore');
  await pressButton('Done');
  await pressButton('Back');
  await openRideSummary();
  expect(listVisibleTexts()).toEqual(expectedTexts);
});

test('a restore of a foreign file names the cause', async () => {
  await pickFiles(/^Restore a backup/, [{ name: 'notes.txt', content: 'text' }]);
  expect(screen.getByText("This file isn't a Stillmile backup.")).toBeOnTheScreen();
});

test('a backup contains no token and no email address', async () => {
  const { phone, accountServices } = await launchSignedIn();
  await accountServices.backupExporter.shareBackup();
  const { accessToken, refreshToken, account } = (await phone.tokenStore.readCredentials())!;
  const bytes = readFileSync(phone.fileExchange.sharedDatabases[0]!.filePath);
  expect(
    [accessToken, refreshToken, account.email!].filter((text) => bytes.includes(text)),
  ).toEqual([]);
});

test('a failed backup shows an error', async () => {
  const { phone } = await renderApp();
  await pressButton('Settings');
  phone.connections[0]!.onStatement = (sql) => {
    if (sql.startsWith('VACUUM')) throw new Error('database or disk is full');
  };
  await pressButton('Back up my data');
  expect(screen.getByText('No backup was made')).toBeOnTheScreen();
});

test('account deletion is disabled while a backup is in progress', async () => {
  const { phone } = await renderApp();
  jest.spyOn(phone.fileExchange, 'shareDatabase').mockReturnValue(new Promise(() => undefined));
  await pressButton('Settings');
  await pressButton('Back up my data');
  await pressButton('Delete account');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('a session disables the actions and says why', async () => {
  const app = await renderApp();
  await pressButton('Settings');
  await runAction(() => startBikeSession(app));
  for (const name of [/^Back up/, /^Restore a backup/, /^Import workouts/])
    expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(/^End your workout to export/)).toBeOnTheScreen();
});
