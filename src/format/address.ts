const LABEL_PATTERN = /^(.+?) \((.+)\)$/;

/** Splits a geocoder label such as `판교역 (경기 성남시 분당구)`. Some labels have no detail. */
export function splitAddressLabel(label: string): {title: string; detail?: string} {
  const [, title = label, detail] = LABEL_PATTERN.exec(label) ?? [];
  return {title, detail};
}
