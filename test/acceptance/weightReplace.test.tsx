import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp, runAction } from '../support/renderApp';

test('a second weight for today replaces the first and updates the chart', async () => {
  const { weightLog } = (await renderApp()).accountServices;
  await runAction(() => weightLog.saveWeight('2027-03-01', 73));
  await runAction(() => weightLog.saveWeight('2027-03-10', 72));
  await pressControl('tab', 'Progress');

  await pressButton('Add weight');
  await enterText('Weight (kg)', '71.4');
  await pressButton('Save');

  expect(await weightLog.listEntries()).toMatchObject([
    { localDate: '2027-03-10', kg: 71.4 },
    { localDate: '2027-03-01', kg: 73 },
  ]);
  expect(
    screen.getByLabelText('Weight chart: from 73.0 kg on 01/03/2027 to 71.4 kg on 10/03/2027'),
  ).toBeOnTheScreen();
});
