import {useQueries} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {droppedTrayNamesAtom, type TrayItem} from '@/atoms/compareTray';
import {Banner} from '@/components/Banner';
import {LoadErrorBanner} from '@/components/LoadErrorBanner';
import {OfflineBanner} from '@/components/OfflineBanner';
import {createKindergartenQuery} from '@/hooks/useKindergarten';
import {useServices} from '@/services/Services';

export function TrayNotices({items}: {items: TrayItem[]}): ReactElement {
  const {t} = useTranslation();
  const {api} = useServices();
  const [droppedNames, setDroppedNames] = useAtom(droppedTrayNamesAtom);
  const queries = useQueries({
    queries: items.map(item => createKindergartenQuery(api, item.kindergartenId)),
  });
  const failedQueries = queries.filter(query => query.isError);

  return (
    <>
      <OfflineBanner />
      {failedQueries.length > 0 && (
        <LoadErrorBanner onRetry={() => failedQueries.forEach(query => query.refetch())} />
      )}
      {droppedNames.length > 0 && (
        <Banner
          message={t('compare.dropped', {names: droppedNames.join(', ')})}
          action={{label: t('compare.dismiss'), onPress: () => setDroppedNames([])}}
        />
      )}
    </>
  );
}
