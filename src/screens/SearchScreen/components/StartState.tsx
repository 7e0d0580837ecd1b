import {useNavigation} from '@react-navigation/native';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import NeighbourhoodIllustration from '@/assets/illustrations/neighbourhood.svg';
import {Button} from '@/components/Button';
import {ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSelectCurrentLocation} from '@/hooks/useSelectCurrentLocation';

/** Each launch starts here, because the centre is never stored and location needs a tap. */
export function StartState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const selectCurrentLocation = useSelectCurrentLocation();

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
      </StateMessage>
    </ScreenScrollView>
  );
}
