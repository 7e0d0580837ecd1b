import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {locationStatusAtom, SETTINGS_FAILURES, type SettingsFailure} from '@/atoms/location';
import {Button} from '@/components/Button';
import {Column} from '@/components/layout';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/Services';

/** Each failure has its own sheet, which keeps its text while it slides out. */
export function LocationSettingsPrompt(): ReactElement[] {
  return SETTINGS_FAILURES.map(failure => <FailureSheet key={failure} failure={failure} />);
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
