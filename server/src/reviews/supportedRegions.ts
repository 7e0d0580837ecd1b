/** Every province but Gangwon and Jeonbuk. 12 is the 2026 merger of Gwangju (29) and Jeonnam (46). */
const SUPPORTED_REGION_CODES = new Set(
  [11, 12, 26, 27, 28, 29, 30, 31, 36, 41, 43, 44, 46, 47, 48, 50].map(String),
);

export function isSupportedRegion(regionCode: string): boolean {
  return SUPPORTED_REGION_CODES.has(regionCode);
}
