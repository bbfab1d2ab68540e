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

afterEach(() => {
  const [firstMessage] = consoleMessages.splice(0);
  if (firstMessage !== undefined) throw new Error(`unexpected console output: ${firstMessage}`);
});
