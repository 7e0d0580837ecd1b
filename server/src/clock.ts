export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

/** Korea has no daylight saving time. */
const KOREA_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Returns the ISO date in Korea at `time`. */
export function getKoreanDate(time: Date): string {
  return new Date(time.getTime() + KOREA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}
