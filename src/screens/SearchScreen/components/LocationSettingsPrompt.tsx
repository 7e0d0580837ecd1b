import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useAtom, useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {locationStatusAtom, SETTINGS_FAILURES, type SettingsFailure} from '@/atoms/location';
import {Button} from '@/components/Button';
import {Column} from '@/components/layout';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/Services';

export function LocationSettingsPrompt(): ReactElement | undefined {
  const status = useAtomValue(locationStatusAtom);
  const failure = SETTINGS_FAILURES.find(candidate => candidate === status);
  // The sheet keeps the last failure's text while it slides out.
  const [lastFailure, setLastFailure] = useState(failure);
  if (failure && failure !== lastFailure) setLastFailure(failure);

  return lastFailure && <FailureSheet key={lastFailure} failure={lastFailure} />;
}

function FailureSheet({failure}: {failure: SettingsFailure}): ReactElement {
  const {t} = useTranslation();
  const {location} = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [status, setStatus] = useAtom(locationStatusAtom);

  function closeSheet(): void {
    setStatus(currentStatus => (currentStatus === failure ? 'idle' : currentStatus));
  }

  async function openSettings(): Promise<void> {
    try {
      await (failure === 'disabled' ? location.openLocationSettings() : location.openAppSettings());
      closeSheet();
    } catch {
      showToast(t('location.settingsError'));
    }
  }

  function enterAddress(): void {
    closeSheet();
    navigation.navigate('AddressEntry');
  }

  return (
    <Sheet
      title={t(`location.prompt.${failure}.title`)}
      isOpen={isFocused && status === failure}
      onClose={closeSheet}>
      <Column $gap="xl">
        <Text color="secondaryText">{t(`location.prompt.${failure}.description`)}</Text>
        <Column $gap="sm">
          <Button label={t('location.openSettings')} onPress={() => void openSettings()} />
          <Button label={t('location.enterAddress')} variant="outlined" onPress={enterAddress} />
        </Column>
      </Column>
    </Sheet>
  );
}
