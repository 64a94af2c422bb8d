import * as z from 'zod';

export const TAIWAN_TIME_ZONE = 'Asia/Taipei';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Taiwan has no daylight saving time, so a fixed offset is exact. */
const TAIWAN_OFFSET_MS = 8 * HOUR_MS;

const isoDateSchema = z.iso.date();

export function isIsoDate(text: string): boolean {
  return isoDateSchema.safeParse(text).success;
}

function formatUtcDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns the ISO date in Taiwan at `instant`. */
export function getTaiwanDate(instant: Date): string {
  return formatUtcDate(instant.getTime() + TAIWAN_OFFSET_MS);
}

/** Returns the hour (0 to 23) in Taiwan at `instant`. */
export function getTaiwanHour(instant: Date): number {
  return new Date(instant.getTime() + TAIWAN_OFFSET_MS).getUTCHours();
}

/** Returns the instant at which `hour` begins on `isoDate` in Taiwan. */
export function getTaiwanInstant(isoDate: string, hour: number): Date {
  return new Date(Date.parse(isoDate) + hour * HOUR_MS - TAIWAN_OFFSET_MS);
}

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return formatUtcDate(Date.parse(isoDate) + dayCount * DAY_MS);
}

/** The result is negative when `toIsoDate` precedes `fromIsoDate`. */
export function countDaysBetween(fromIsoDate: string, toIsoDate: string): number {
  return (Date.parse(toIsoDate) - Date.parse(fromIsoDate)) / DAY_MS;
}
