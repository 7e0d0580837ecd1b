import type {FoundAddress, Place} from './tables';

/** Returns whether `neighbourhood` is a 읍 or 면, which a road address names before the road. */
export function isTown(neighbourhood: string): boolean {
  return /[읍면]$/.test(neighbourhood);
}

/** Such as `서울 중구 세종대로 110 (태평로1가, 서울특별시청)` or `서울 송파구 장지동 839-5`. */
export function formatAddressLabel(address: FoundAddress): string {
  const {district, neighbourhood, name, numberPrefix, number, buildingName} = address;
  return isTown(neighbourhood) || address.kind === 'lot'
    ? joinLabel([district, neighbourhood, name, numberPrefix, number], [buildingName])
    : joinLabel([district, name, numberPrefix, number], [neighbourhood, buildingName]);
}

/** Areas and roads read as addresses. Other places lead with their name: `강남역 (서울 강남구)`. */
export function formatPlaceLabel({
  kind,
  district,
  neighbourhood,
  name,
}: Omit<Place, 'aliases'>): string {
  switch (kind) {
    case 'region':
      return district.includes(' ') ? district : name;
    case 'neighbourhood':
    case 'village':
    case 'road':
      return joinLabel([district, neighbourhood, name], []);
    default:
      return joinLabel([name], [`${district} ${neighbourhood}`.trim()]);
  }
}

function joinLabel(words: string[], details: string[]): string {
  const text = words.filter(Boolean).join(' ');
  const detailText = details.filter(Boolean).join(', ');
  return detailText ? `${text} (${detailText})` : text;
}
