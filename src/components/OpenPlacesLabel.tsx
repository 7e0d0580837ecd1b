import type {ReactElement} from 'react';

import type {OpenPlacesSummary} from '@/format/openPlaces';

import {Text} from './Text';

export function OpenPlacesLabel({summary}: {summary: OpenPlacesSummary}): ReactElement {
  return (
    <Text variant="labelStrong" color={summary.status === 'open' ? 'accent' : 'tertiaryText'}>
      {summary.text}
      {summary.note !== undefined && (
        <Text variant="caption" color="tertiaryText">{` (${summary.note})`}</Text>
      )}
    </Text>
  );
}
