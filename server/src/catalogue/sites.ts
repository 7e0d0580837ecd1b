const ROAD_AND_NUMBER_PATTERN = /\S+[로길] ?(\d+\S?길 ?)?\d+(-\d+)?/;

/** Returns the part of an address that respelling leaves alone, such as `눈돌로35`. */
export function extractRoadAndNumber(address: string): string | null {
  return ROAD_AND_NUMBER_PATTERN.exec(address)?.[0].replaceAll(' ', '') ?? null;
}

export function isSameSite(firstAddress: string, secondAddress: string): boolean {
  return toSiteKey(firstAddress) === toSiteKey(secondAddress);
}

export function toSiteKey(address: string): string {
  return extractRoadAndNumber(address) ?? address;
}
