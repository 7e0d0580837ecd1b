import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {type ReactElement, useCallback, useEffect, useMemo, useRef} from 'react';

import type {SearchResult} from '@naranhi/core/api/search';

import {sortOrderAtom} from '../atoms';
import {type ResultsProps, ResultSummary} from '../components/ResultSummary';
import {useResultActions} from '../hooks/useResultActions';
import {ResultRow} from './ResultRow';
import {SortControl} from './SortControl';
import {sortResults} from './sortResults';

/** FlashList renders twice this many points beyond the viewport, which is about three rows. */
const DRAW_DISTANCE = 150;

export function ResultList({search, isLoading}: ResultsProps): ReactElement {
  const {request, response} = search;
  const {childClass} = request;
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const actions = useResultActions(childClass);
  const sortOrder = useAtomValue(sortOrderAtom);
  const results = useMemo(
    () => sortResults(response.kindergartens, sortOrder, childClass),
    [childClass, response, sortOrder],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [request, sortOrder]);

  const renderRow = useCallback<ListRenderItem<SearchResult>>(
    ({item}) => (
      <ResultRow result={item} childClass={childClass} sortOrder={sortOrder} actions={actions} />
    ),
    [actions, childClass, sortOrder],
  );

  return (
    <FlashList
      ref={listRef}
      data={results}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getResultId}
      renderItem={renderRow}
      // By default the list would follow the first visible row to its position in the new order.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <ResultSummary search={search} isLoading={isLoading}>
          <SortControl />
        </ResultSummary>
      }
    />
  );
}

function getResultId(result: SearchResult): string {
  return result.id;
}
