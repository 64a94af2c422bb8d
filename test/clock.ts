/** Noon in Taiwan, inside the claim window of the 2026-09 period. */
export const TEST_INSTANT = '2027-01-08T04:00:00.000Z';

/** Freezes `Date` at `instant`. Timers stay real. */
export function setClock(instant: string | Date = TEST_INSTANT) {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
