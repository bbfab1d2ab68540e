// Wednesday 10 March 2027, 09:00 in the test time zone.
const START_TIME_MS = Date.parse('2027-03-10T08:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({
    now: START_TIME_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance', 'hrtime'],
  });
});

// Any warning fails its test.
const consoleMessages = [];
for (const method of ['error', 'warn']) {
  console[method] = (...values) => consoleMessages.push(require('node:util').format(...values));
}

// Jest loads the precompiled ReanimatedSwipeable, whose callbacks the worklets plugin does not
// recognise. Metro loads its source.
const SWIPEABLE_WARNING = 'Some of the callbacks in the gesture are worklets';

afterEach(() => {
  const firstMessage = consoleMessages.splice(0).find((text) => !text.includes(SWIPEABLE_WARNING));
  if (firstMessage !== undefined) throw new Error(`unexpected console output: ${firstMessage}`);
});
