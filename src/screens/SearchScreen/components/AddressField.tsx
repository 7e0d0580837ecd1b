import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import SearchIcon from 'lucide-static/icons/search.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {locationStatusAtom} from '@/atoms/location';
import {searchCentreAtom} from '@/atoms/searchCentre';
import {Icon} from '@/components/Icon';
import {SearchFieldFrame} from '@/components/SearchFieldFrame';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {splitAddressLabel} from '@/format/address';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSelectCurrentLocation} from '@/hooks/useSelectCurrentLocation';
import {spacing} from '@/theme/theme';

/** Names the search centre. It opens Address entry, and ends in the "current location" button. */
export function AddressField(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const selectCurrentLocation = useSelectCurrentLocation();
  const centre = useAtomValue(searchCentreAtom);
  const isLocating = useAtomValue(locationStatusAtom) === 'locating';
  const label = centre?.source === 'gps' ? t('search.nearMe') : centre?.label;

  return (
    <SearchFieldFrame>
      <AddressButton
        aria-label={label && t('search.addressField', {label})}
        disabled={!isOnline}
        onPress={() => navigation.navigate('AddressEntry')}>
        <Icon source={SearchIcon} color="tertiaryText" />
        <Text
          variant={label ? 'bodyStrong' : 'body'}
          color={label ? 'text' : 'tertiaryText'}
          numberOfLines={1}
          ellipsizeMode={label ? 'middle' : 'tail'}>
          {label ? splitAddressLabel(label).title : t('address.field')}
        </Text>
      </AddressButton>
      <LocationButton
        aria-label={t('location.currentLocation')}
        aria-busy={isLocating}
        disabled={!isOnline}
        onPress={selectCurrentLocation}>
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon source={LocateIcon} color={centre?.source === 'gps' ? 'accent' : 'text'} />
        )}
      </LocationButton>
    </SearchFieldFrame>
  );
}

const AddressButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: flex-start;
  gap: ${spacing.sm}px;
`;

const LocationButton = styled(Touchable)`
  align-items: center;
`;
