import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatTermLabel} from '@/format/dates';

import {Text} from './Text';

export function TermLabel({terms}: {terms: readonly string[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color="tertiaryText">
      {formatTermLabel(t, terms)}
    </Text>
  );
}
