import { screen } from '@testing-library/react-native';

import { buildSession, storeSession } from '../support/buildSession';
import { launchSignedIn } from '../support/launchServices';
import { mountApp, pressControl } from '../support/renderApp';

const LAST_WEEK = ['03-01T07:00', '03-04T07:00', '03-07T23:00'];
const THIS_WEEK = [
  '03-08T00:10',
  '03-08T18:00',
  '03-09T07:00',
  '03-09T18:00',
  '03-10T06:00',
  '03-10T08:00',
];

test('3 sessions last week and 6 this week show +100 % in the week view', async () => {
  const { phone, services, accountServices } = await launchSignedIn();
  for (const start of [...LAST_WEEK, ...THIS_WEEK]) {
    await storeSession(
      accountServices.database,
      buildSession({ startedAtMs: Date.parse(`2027-${start}`) }),
    );
  }
  await mountApp(phone, services);

  await pressControl('tab', 'Progress');
  await pressControl('radio', 'Week');

  expect(screen.getByLabelText('Workouts: 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('vs previous: +100 %')).toBeOnTheScreen();
});
