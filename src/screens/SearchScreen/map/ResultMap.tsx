import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SearchIllustration from '@/assets/illustrations/search.svg';
import {Button} from '@/components/Button';
import {Column} from '@/components/layout';
import {ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {useServices} from '@/services/Services';

import {viewAtom} from '../atoms';
import {NoticeArea} from '../components/NoticeArea';
import {type ResultsProps, ResultSummary} from '../components/ResultSummary';
import {ClusteredMap} from './ClusteredMap';

export function ResultMap({search, isLoading}: ResultsProps): ReactElement {
  const {MapView} = useServices();
  return (
    <Column $grow>
      <NoticeArea $maxHeightPercent={40}>
        <ResultSummary search={search} isLoading={isLoading} />
      </NoticeArea>
      {MapView ? <ClusteredMap MapView={MapView} search={search} /> : <MapUnavailable />}
    </Column>
  );
}

function MapUnavailable(): ReactElement {
  const {t} = useTranslation();
  const setView = useSetAtom(viewAtom);
  return (
    <ScreenScrollView>
      <StateMessage
        illustration={SearchIllustration}
        title={t('search.map.unavailable.title')}
        description={t('search.map.unavailable.description')}>
        <Button
          label={t('search.map.unavailable.showList')}
          size="medium"
          onPress={() => setView('list')}
        />
      </StateMessage>
    </ScreenScrollView>
  );
}
