import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import HistoryIcon from 'lucide-static/icons/history.svg';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import NeighbourhoodIllustration from '@/assets/illustrations/neighbourhood.svg';
import {selectAddressAtom} from '@/atoms/location';
import {recentAddressesAtom} from '@/atoms/recentAddresses';
import {Button} from '@/components/Button';
import {ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {splitAddressLabel} from '@/format/address';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSelectCurrentLocation} from '@/hooks/useSelectCurrentLocation';

/** Each launch starts here, because the centre is never stored and location needs a tap. */
export function StartState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const selectCurrentLocation = useSelectCurrentLocation();
  const selectAddress = useSetAtom(selectAddressAtom);
  const [lastAddress] = useAtomValue(recentAddressesAtom);

  return (
    <ScreenScrollView>
      <StateMessage
        illustration={NeighbourhoodIllustration}
        title={t('search.start.title')}
        description={t('search.start.description')}>
        <Button
          label={t('location.useMyLocation')}
          icon={LocateIcon}
          size="medium"
          disabled={!isOnline}
          onPress={selectCurrentLocation}
        />
        <Button
          label={t('location.enterAddress')}
          variant="outlined"
          size="medium"
          disabled={!isOnline}
          onPress={() => navigation.navigate('AddressEntry')}
        />
        {lastAddress && (
          <Button
            label={t('search.start.recent', {label: splitAddressLabel(lastAddress.label).title})}
            icon={HistoryIcon}
            variant="tinted"
            size="medium"
            disabled={!isOnline}
            onPress={() => selectAddress(lastAddress)}
          />
        )}
      </StateMessage>
    </ScreenScrollView>
  );
}
