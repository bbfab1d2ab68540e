import type { AndroidNativeProps, IOSNativeProps } from '@react-native-community/datetimepicker';
import { render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createDatePicker } from '../../platform/createDatePicker';
import { buildSession, storeSession } from '../support/buildSession';
import { buildDistance } from '../support/healthRecords';
import { launchSignedIn, type LaunchOptions } from '../support/launchServices';
import {
  advanceTime,
  enterText,
  mountApp,
  pressButton,
  pressControl,
  pressDialogButton,
  runAction,
} from '../support/renderApp';
import { startBikeSession } from '../support/startBikeSession';

/** Opens Progress with a 13.5 km ride on Sunday 7 March, one today, and 72 kg on 8 March. */
async function renderProgress(options?: LaunchOptions) {
  const app = await launchSignedIn(options);
  const { database, weightLog, healthSync } = app.accountServices;
  await storeSession(database, buildSession({ startedAtMs: Date.parse('2027-03-07T10:00') }));
  await storeSession(database, buildSession());
  await weightLog.saveWeight('2027-03-08', 72);
  await healthSync.syncAll();
  await mountApp(app.phone, app.services);
  await pressControl('tab', 'Progress');
  return app;
}

describe('periods', () => {
  test('pages back to a week that has nothing to compare with', async () => {
    await renderProgress();
    await pressButton('Earlier period');

    expect(screen.getByRole('heading', { name: '1 Mar – 7 Mar' })).toBeOnTheScreen();
    expect(screen.getByLabelText('vs previous: —')).toBeOnTheScreen();
  });

  test('does not page into the future', async () => {
    await renderProgress();

    expect(screen.getByRole('button', { name: 'Later period' })).toBeDisabled();
  });

  test('starts the week on the first weekday of the preferences', async () => {
    await renderProgress({ preferences: { firstWeekday: 'sunday' } });

    expect(screen.getByLabelText('Workouts: 2')).toBeOnTheScreen();
  });

  test('shows the total of a metric that is not selected', async () => {
    await renderProgress();

    expect(screen.getByRole('radio', { name: 'Distance: 13.50 km' })).not.toBeChecked();
  });

  test('shows the value of a tapped bar', async () => {
    await renderProgress();
    await pressControl('radio', 'Year');
    await pressButton('March 2027: 2');

    expect(screen.getByText('March 2027: 2')).toBeOnTheScreen();
  });

  test('shows machine and walking distance as parts of one total', async () => {
    const { phone, accountServices } = await renderProgress();
    phone.libraries.healthConnect.addRecords([
      buildDistance('2027-03-09T12:00', '2027-03-09T13:00', 4000),
    ]);
    await runAction(() => accountServices.healthSync.requestPermissions());
    await pressControl('radio', /^Distance/);

    expect(screen.getByLabelText('Distance: 17.50 km')).toBeOnTheScreen();
    expect(screen.getByText('4.00 km')).toBeOnTheScreen();
  });
});

describe('a session that ends by link loss while the weight sheet is open', () => {
  beforeEach(async () => {
    const app = await renderProgress();
    await runAction(() => startBikeSession(app));
    await advanceTime(3000);
    await pressButton('Add weight');
    await runAction(() => app.phone.bleTransport.setAdapterState('off'));
    await advanceTime(61_000);
  });

  test('opens no second sheet', () => {
    expect(screen.queryByText('Connection lost')).not.toBeOnTheScreen();
  });

  test('shows its notice after the weight sheet closes', async () => {
    await pressButton('Close');

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  });
});

describe('weight', () => {
  const ENTRY_LABEL = '72.0 kg, 08/03/2027';

  async function typeWeight(text: string) {
    await pressButton('Add weight');
    await enterText(/^Weight \(/, text);
  }

  test('shows the distance to the goal', async () => {
    await renderProgress({ profile: { goalWeightKg: 68.5 } });

    expect(screen.getByLabelText('To lose: 3.5 kg')).toBeOnTheScreen();
  });

  test.each(['4000', 'abc'])('keeps the invalid text %j and shows the limits', async (text) => {
    await renderProgress();
    await typeWeight(text);
    await pressButton('Save');

    expect(screen.getByText('Enter a weight between 20 and 400 kg.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue(text);
  });

  test('adds a value with a decimal comma and spaces on a past date', async () => {
    await renderProgress();
    await typeWeight(' 73,5 ');
    await pressButton('Date: 10/03/2027');
    await pressButton('2027-03-02');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '73.5 kg, 02/03/2027' })).toBeOnTheScreen();
  });

  test('reads a value in pounds back as typed', async () => {
    await renderProgress({ profile: { units: 'imperial' } });
    await typeWeight('165.3');
    await pressButton('Save');
    await pressButton('165.3 lb, 10/03/2027');

    expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('165.3');
  });

  test('deletes an entry after a confirmation', async () => {
    await renderProgress();
    await pressButton(ENTRY_LABEL);
    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(screen.getByText('Log your weight to follow it against your goal.')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await renderProgress();
    await typeWeight('71');
    await pressButton('Close');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('71');
  });

  async function saveWeightWithFullStorage(text: string) {
    const { phone } = await renderProgress();
    phone.connections[0]!.onStatement = (sql) => {
      if (sql.includes('INSERT INTO weight_entry')) throw new Error('SQLITE_FULL');
    };
    await typeWeight(text);
    await pressButton('Save');
  }

  test('shows the toast of a failed save inside the sheet', async () => {
    await saveWeightWithFullStorage('71');

    const sheet = screen.UNSAFE_getByType(Modal);
    expect(within(sheet).getByText(/That didn't work/)).toBeOnTheScreen();
  });

  test('keeps the typed text when the save fails', async () => {
    await saveWeightWithFullStorage('71');

    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('71');
  });
});

describe('createDatePicker', () => {
  function selectDate(platform: 'android' | 'ios', date: Date) {
    const NativePicker = jest.fn((_props: object) => null);
    const DatePicker = createDatePicker(NativePicker, platform);
    const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
    render(
      <DatePicker
        {...callbacks}
        localDate="2027-03-08"
        maxDate="2027-03-10"
        language="en"
        firstWeekday="monday"
        isDark={false}
        accentColor="black"
      />,
    );
    const nativeProps = NativePicker.mock.lastCall![0] as AndroidNativeProps | IOSNativeProps;
    nativeProps.onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } }, date);
    return { ...callbacks, nativeProps };
  }

  test('reports the local date of the selection', () => {
    expect(selectDate('android', new Date('2027-03-02T00:30')).onChange).toHaveBeenCalledWith(
      '2027-03-02',
    );
  });

  test('allows all of maxDate', () => {
    expect(selectDate('ios', new Date()).nativeProps.maximumDate).toEqual(
      new Date('2027-03-10T23:59:59.999'),
    );
  });

  test.each([
    ['android', 1],
    ['ios', 0],
  ] as const)('on %s, a selection calls onClose %i times', (platform, callCount) => {
    expect(selectDate(platform, new Date()).onClose).toHaveBeenCalledTimes(callCount);
  });
});
