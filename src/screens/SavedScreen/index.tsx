import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import SavedIllustration from '@/assets/illustrations/saved.svg';
import {savedKindergartensAtom} from '@/atoms/savedKindergartens';
import {Button} from '@/components/Button';
import {Divider} from '@/components/layout';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {TermLabel} from '@/components/TermLabel';
import {TopBar} from '@/components/TopBar';
import type {ScreenProps} from '@/navigation/routes';
import {spacing} from '@/theme/theme';

import {SavedRow} from './components/SavedRow';

export function SavedScreen({navigation}: ScreenProps<'Saved'>): ReactElement {
  const {t} = useTranslation();
  const savedSnapshots = useAtomValue(savedKindergartensAtom);
  // A removed row stays until the screen closes, so that an accidental tap can be undone.
  const [snapshots] = useState(savedSnapshots);

  return (
    <Screen>
      <TopBar exitButton="back" title={t('saved.title')} />
      <OfflineBanner />
      {snapshots.length > 0 ? (
        <FlashList
          data={snapshots}
          keyExtractor={snapshot => snapshot.kindergartenId}
          renderItem={({item}) => <SavedRow storedSnapshot={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <ListHeader>
              <TermLabel terms={savedSnapshots.flatMap(snapshot => snapshot.terms)} />
            </ListHeader>
          }
        />
      ) : (
        <ScreenScrollView>
          <StateMessage
            illustration={SavedIllustration}
            title={t('saved.empty')}
            description={t('saved.emptyDescription')}>
            <Button
              label={t('compare.goToSearch')}
              size="medium"
              onPress={() => navigation.popTo('Tabs', {screen: 'Search'})}
            />
          </StateMessage>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const ListHeader = styled.View`
  padding: ${spacing.sm}px ${spacing.gutter}px 0;
`;
