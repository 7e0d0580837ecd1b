import {useAtom} from 'jotai';
import FilterIcon from 'lucide-static/icons/sliders-horizontal.svg';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useIsOnline} from '@/hooks/useIsOnline';
import {radii, spacing, typography} from '@/theme/theme';

import {filterSelectionAtom} from '../atoms';
import {HeaderChip} from '../components/HeaderChip';
import {countSelectedFilters, EMPTY_FILTER_SELECTION} from '../searchRequest';
import {FiltersFooter} from './FiltersFooter';
import {FiltersForm} from './FiltersForm';

/** The filter button and its sheet. The sheet edits a draft, which only Apply commits. */
export function FiltersControl(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [selection, setSelection] = useAtom(filterSelectionAtom);
  const [draft, setDraft] = useState(selection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countSelectedFilters(selection);

  function openSheet(): void {
    setDraft(selection);
    setIsSheetOpen(true);
  }

  function applyDraft(): void {
    setSelection(draft);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={
          activeCount > 0 ? t('filters.activeButton', {value: activeCount}) : t('filters.title')
        }
        disabled={!isOnline}
        onPress={openSheet}>
        <HeaderChip>
          {activeCount === 0 && <Icon source={FilterIcon} size="small" />}
          <Text variant="label">{t('filters.title')}</Text>
          {activeCount > 0 && (
            <CountBadge>
              <Text variant="badge" color="onAccent" align="center">
                {activeCount}
              </Text>
            </CountBadge>
          )}
        </HeaderChip>
      </Touchable>
      <Sheet
        title={t('filters.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <FiltersFooter
            draft={draft}
            onReset={() => setDraft(EMPTY_FILTER_SELECTION)}
            onApply={applyDraft}
          />
        }>
        <FiltersForm draft={draft} onChange={setDraft} />
      </Sheet>
    </>
  );
}

const CountBadge = styled.View`
  min-width: ${typography.label.lineHeight}px;
  padding: ${spacing.xxs}px ${spacing.xs}px;
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.accent};
`;
