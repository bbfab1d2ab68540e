import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { openHistory } from '../support/trainingActions';

test('History is empty after a fresh install', async () => {
  await renderApp();

  await openHistory();

  expect(screen.getByText('No workouts yet — connect a machine')).toBeOnTheScreen();
});
