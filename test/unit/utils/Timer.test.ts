import { systemClock } from '../../../platform/systemClock';
import { Timer } from '../../../utils/Timer';

test('setTimeout replaces the pending timeout', () => {
  const timer = new Timer(systemClock);
  const calls: string[] = [];

  timer.setTimeout(() => calls.push('first'), 1000);
  timer.setTimeout(() => calls.push('second'), 2000);
  jest.advanceTimersByTime(2000);

  expect(calls).toEqual(['second']);
});

test.each(['clearTimeout', 'dispose'] as const)('%s cancels the pending timeout', (method) => {
  const timer = new Timer(systemClock);
  const callback = jest.fn();
  timer.setTimeout(callback, 1000);

  timer[method]();
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});

test('setTimeout does nothing after dispose', () => {
  const timer = new Timer(systemClock);
  const callback = jest.fn();
  timer.dispose();

  timer.setTimeout(callback, 1000);
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
