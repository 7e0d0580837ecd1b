import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {BottomBar} from '@/components/layout';
import {useIsOnline} from '@/hooks/useIsOnline';

import {useSearchQuery} from '../hooks/useSearchQuery';
import type {FilterSelection} from '../searchRequest';
import {formatWidenedMessage} from '../widenedMessage';

interface FiltersFooterProps {
  draft: FilterSelection;
  onReset: () => void;
  onApply: () => void;
}

export function FiltersFooter({draft, onReset, onApply}: FiltersFooterProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  // After Apply, Search reads this same cached response, so the count equals the rows shown.
  const {search} = useSearchQuery(draft);
  const widenedMessage = search && formatWidenedMessage(t, search);

  return (
    <>
      {!isOnline && <Banner message={t('common.offline')} tone="warning" />}
      {widenedMessage !== null && <Banner message={widenedMessage} tone="accent" />}
      <BottomBar>
        <Button label={t('filters.reset')} variant="outlined" onPress={onReset} />
        <ApplyButton
          label={formatApplyLabel(t, search?.response.kindergartens.length)}
          disabled={!isOnline}
          onPress={onApply}
        />
      </BottomBar>
    </>
  );
}

function formatApplyLabel(t: TFunction, resultCount: number | undefined): string {
  if (resultCount === undefined) return t('filters.apply');
  return resultCount === 1 ? t('filters.applyOne') : t('filters.applyMany', {value: resultCount});
}

const ApplyButton = styled(Button)`
  flex: 1;
`;
