import type {TFunction} from 'i18next';

import type {CompletedSearch} from './searchRequest';

/** Returns null unless the server found results by widening the radius. */
export function formatWidenedMessage(
  t: TFunction,
  {request: {radiusKm}, response: {effectiveRadiusKm, kindergartens}}: CompletedSearch,
): string | null {
  if (effectiveRadiusKm === radiusKm || kindergartens.length === 0) return null;
  return t('search.widened', {radiusKm, effectiveRadiusKm});
}
