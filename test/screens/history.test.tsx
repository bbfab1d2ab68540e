import { fireEvent, screen } from '@testing-library/react-native';

import type { Sample, Session } from '../../domain/session/types';
import { DAY_MS } from '../../utils/durations';
import { buildSession, buildSessionWithSamples, storeSession } from '../support/buildSession';
import { launchSignedIn, type LaunchOptions } from '../support/launchServices';
import {
  mountApp,
  pressButton,
  pressControl,
  pressDialogButton,
  runAction,
} from '../support/renderApp';
import { openHistory } from '../support/trainingActions';

const RIDE = buildSession({ startedAtMs: Date.parse('2027-03-09T17:00:00Z'), distanceM: 16_093 });
const ROW = buildSession({
  machineKind: 'rower',
  startedAtMs: Date.parse('2027-02-20T09:30:00Z'),
  durationS: 480,
  distanceM: 2000,
});

async function renderHistory(
  sessions: Session[],
  options: LaunchOptions & { samples?: Sample[] } = {},
) {
  const { phone, services, accountServices } = await launchSignedIn(options);
  for (const session of sessions)
    await storeSession(accountServices.database, session, options.samples);
  await mountApp(phone, services);
  await openHistory();
}

function listRowLabels() {
  return screen
    .queryAllByLabelText(/^(Bike|Rower),/)
    .map((row) => String(row.props.accessibilityLabel));
}

describe('History', () => {
  test('lists sessions newest first', async () => {
    await renderHistory([ROW, RIDE]);
    expect(listRowLabels()).toEqual([
      'Bike, 09/03/2027, 18:00, 30:00, 16.09 km',
      'Rower, 20/02/2027, 10:30, 8:00, 2,000 m',
    ]);
  });

  test("uses the user's units and date formats", async () => {
    await renderHistory([RIDE], {
      profile: { units: 'imperial' },
      preferences: { dateFormat: 'monthFirst', timeFormat: '12h' },
    });
    expect(listRowLabels()).toEqual(['Bike, 03/09/2027, 6:00 PM, 30:00, 10.00 mi']);
  });

  test('filters by machine kind', async () => {
    await renderHistory([ROW, RIDE]);
    await pressControl('radio', 'Rower');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Rower/)]);
  });

  test('offers to clear a filter that matches nothing', async () => {
    await renderHistory([ROW, RIDE]);
    await pressControl('radio', 'Treadmill');
    await pressButton('Show all');
    expect(listRowLabels()).toHaveLength(2);
  });

  test('fetches the next page at the end of the list', async () => {
    await renderHistory(
      Array.from({ length: 35 }, (_, index) =>
        buildSession({ startedAtMs: RIDE.startedAtMs - index * DAY_MS }),
      ),
    );
    expect(screen.getByTestId('history-list').props.data).toHaveLength(30);

    await runAction(() => fireEvent(screen.getByTestId('history-list'), 'endReached'));
    expect(screen.getByTestId('history-list').props.data).toHaveLength(35);
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('"%s" in the confirmation of a swipe leaves %i sessions', async (answer, sessionCount) => {
    await renderHistory([RIDE]);
    await pressButton('Delete workout');
    await pressDialogButton(answer);
    expect(listRowLabels()).toHaveLength(sessionCount);
  });
});

describe('Session Summary', () => {
  /** 4 min at 100 W and 120 bpm (63 % of 190), then 6 min at 200 W and 160 bpm (84 %). */
  async function renderSummary() {
    const { session, samples } = buildSessionWithSamples({ durationS: 600 }, (t) =>
      t < 240 ? { speedKmh: 30, powerW: 100, hr: 120 } : { speedKmh: 30, powerW: 200, hr: 160 },
    );
    await renderHistory([session], { samples });
    await pressButton(/^Bike,/);
  }

  test('shows totals and averages', async () => {
    await renderSummary();
    expect(screen.getByLabelText('Distance: 5.00 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Power: 160 W')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heart rate: 144 bpm')).toBeOnTheScreen();
  });

  test('shows the time in each zone', async () => {
    await renderSummary();
    expect(screen.getByLabelText('Z2 Light: 4:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Z3 Moderate: 0:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Z4 Hard: 6:00')).toBeOnTheScreen();
  });

  test('charts only the recorded metrics', async () => {
    await renderSummary();
    expect(
      screen.getByLabelText('Power chart over 10:00: between 100 W and 200 W'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Cadence chart/)).toBeNull();
  });

  test('returns to History after Delete', async () => {
    await renderSummary();
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(screen.getByText('No workouts yet — connect a machine')).toBeOnTheScreen();
  });
});
