import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Sheet} from '@/components/Sheet';
import {spacing} from '@/theme/theme';
import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

import {useResultActions} from '../hooks/useResultActions';
import {ResultRow} from '../list/ResultRow';

interface SharedPointSheetProps {
  results: SearchResult[];
  childClass: ChildClass | null;
  isOpen: boolean;
  onClose: () => void;
}

/** Lists kindergartens whose pins would cover each other, such as those in one apartment block. */
export function SharedPointSheet({
  results,
  childClass,
  isOpen,
  onClose,
}: SharedPointSheetProps): ReactElement {
  const {t} = useTranslation();
  const actions = useResultActions(childClass);
  // A sheet lies above every screen, so it must close when a row opens Detail or Compare.
  const isFocused = useIsFocused();

  return (
    <Sheet
      title={t('search.map.sharedPoint', {value: results.length})}
      isOpen={isOpen && isFocused}
      onClose={onClose}>
      <Rows>
        {results.map(result => (
          <ResultRow key={result.id} result={result} childClass={childClass} actions={actions} />
        ))}
      </Rows>
    </Sheet>
  );
}

/** Cancels the sheet's gutter, because rows have their own. */
const Rows = styled.View`
  margin: 0 -${spacing.gutter}px;
`;
