import * as z from 'zod';

export const timestampSchema = z.iso.datetime({ offset: true });

/**
 * Returns `now`, or 1 ms after the latest of `previousTimestamps` if that is later, so that a
 * change wins a merge against the state that it replaced even after the clock was set back.
 */
export function getNextTimestamp(now: Date, previousTimestamps: readonly string[]): string {
  const epochMs = previousTimestamps.reduce(
    (latest, timestamp) => Math.max(latest, Date.parse(timestamp) + 1),
    now.getTime(),
  );
  return new Date(epochMs).toISOString();
}
