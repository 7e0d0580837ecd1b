import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import HeartIcon from 'lucide-static/icons/heart.svg';
import PlusIcon from 'lucide-static/icons/plus.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import CompareIllustration from '@/assets/illustrations/compare.svg';
import {MAX_TRAY_SIZE, trayItemsAtom} from '@/atoms/compareTray';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {TopBar} from '@/components/TopBar';

import {ComparisonTable} from './components/ComparisonTable';
import {TrayNotices} from './components/TrayNotices';

export function CompareScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useAtomValue(trayItemsAtom);

  function openSearch(): void {
    navigation.navigate('Tabs', {screen: 'Search'});
  }

  return (
    <Screen isTab>
      <TopBar title={t('common.tabs.compare')}>
        {items.length > 1 && items.length < MAX_TRAY_SIZE && (
          <IconButton source={PlusIcon} label={t('compare.addAnother')} onPress={openSearch} />
        )}
        <IconButton
          source={HeartIcon}
          label={t('saved.title')}
          onPress={() => navigation.navigate('Saved')}
        />
      </TopBar>
      <TrayNotices items={items} />
      {items.length > 0 ? (
        <ComparisonTable items={items} />
      ) : (
        <ScreenScrollView>
          <StateMessage
            illustration={CompareIllustration}
            title={t('compare.empty')}
            description={t('compare.emptyDescription')}>
            <Button label={t('compare.goToSearch')} size="medium" onPress={openSearch} />
          </StateMessage>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
