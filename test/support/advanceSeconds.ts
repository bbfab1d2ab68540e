/** Advances the fake timers in a test that renders no screen. */
export function advanceSeconds(durationS: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationS * 1000);
}
