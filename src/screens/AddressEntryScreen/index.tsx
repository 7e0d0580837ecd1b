import {useSetAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {selectAddressAtom} from '@/atoms/location';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useSelectCurrentLocation} from '@/hooks/useSelectCurrentLocation';
import type {ScreenProps} from '@/navigation/routes';
import type {AddressSuggestion, NameMatch} from '@naranhi/core/api/suggestions';

import {QueryField} from './components/QueryField';
import {Shortcuts} from './components/Shortcuts';
import {Suggestions} from './components/Suggestions';

export function AddressEntryScreen({navigation}: ScreenProps<'AddressEntry'>): ReactElement {
  const {t} = useTranslation();
  const selectAddress = useSetAtom(selectAddressAtom);
  const selectCurrentLocation = useSelectCurrentLocation();
  const [query, setQuery] = useState('');

  function searchAroundAddress(address: AddressSuggestion): void {
    selectAddress(address);
    navigation.popTo('Tabs');
  }

  function searchAroundCurrentLocation(): void {
    selectCurrentLocation();
    navigation.popTo('Tabs');
  }

  function openDetail({id, name, type}: NameMatch): void {
    Keyboard.dismiss();
    navigation.navigate('Detail', {id, name, type});
  }

  return (
    <Screen hasTextInput>
      <TopBar title={t('address.title')} exitButton="close" />
      <QueryField onChangeText={text => setQuery(text.trim())} />
      <OfflineBanner />
      <ScreenScrollView keyboardDismissMode="on-drag">
        {query === '' ? (
          <Shortcuts
            onSelectAddress={searchAroundAddress}
            onSelectCurrentLocation={searchAroundCurrentLocation}
          />
        ) : (
          <Suggestions
            query={query}
            onSelectAddress={searchAroundAddress}
            onSelectKindergarten={openDetail}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
