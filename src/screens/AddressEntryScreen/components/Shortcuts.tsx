import {useAtomValue, useSetAtom} from 'jotai';
import HistoryIcon from 'lucide-static/icons/history.svg';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import DeleteIcon from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {recentAddressesAtom, removeRecentAddressAtom} from '@/atoms/recentAddresses';
import {IconButton} from '@/components/IconButton';
import {Column, Row, SectionDivider} from '@/components/layout';
import {Text} from '@/components/Text';
import {splitAddressLabel} from '@/format/address';
import {spacing} from '@/theme/theme';
import type {AddressSuggestion} from '@naranhi/core/api/suggestions';

import {Section} from './Section';
import {SuggestionRow} from './SuggestionRow';

const EXAMPLE_KEYS = ['road', 'area', 'name'] as const;

interface ShortcutsProps {
  onSelectAddress: (address: AddressSuggestion) => void;
  onSelectCurrentLocation: () => void;
}

/** Shown while the field is empty: the current location, then recent addresses or examples. */
export function Shortcuts({
  onSelectAddress,
  onSelectCurrentLocation,
}: ShortcutsProps): ReactElement {
  const {t} = useTranslation();
  const recentAddresses = useAtomValue(recentAddressesAtom);
  const removeRecentAddress = useSetAtom(removeRecentAddressAtom);

  return (
    <>
      <LocationSection>
        <SuggestionRow
          icon={LocateIcon}
          iconColor="accent"
          title={t('location.useMyLocation')}
          onPress={onSelectCurrentLocation}
        />
      </LocationSection>
      <SectionDivider />
      {recentAddresses.length === 0 ? (
        <Examples />
      ) : (
        <Section title={t('address.recent')}>
          {recentAddresses.map(address => (
            <RecentRow key={address.id}>
              <Column $grow>
                <SuggestionRow
                  icon={HistoryIcon}
                  {...splitAddressLabel(address.label)}
                  accessibilityLabel={address.label}
                  onPress={() => onSelectAddress(address)}
                />
              </Column>
              <IconButton
                source={DeleteIcon}
                size="small"
                color="tertiaryText"
                label={t('address.deleteRecent', {label: address.label})}
                onPress={() => removeRecentAddress(address.id)}
              />
            </RecentRow>
          ))}
        </Section>
      )}
    </>
  );
}

function Examples(): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('address.examples.title')}>
      {EXAMPLE_KEYS.map(key => (
        <Example key={key} accessible>
          <Text variant="label">{t(`address.examples.${key}.kind`)}</Text>
          <Text variant="bodySmall" color="tertiaryText">
            {t(`address.examples.${key}.example`)}
          </Text>
        </Example>
      ))}
    </Section>
  );
}

const LocationSection = styled.View`
  padding: 0 ${spacing.gutter}px ${spacing.xs}px;
`;

/** Aligns the delete icon, not its touch target, with the gutter. */
const RecentRow = styled(Row)`
  margin-right: -${spacing.md}px;
`;

const Example = styled.View`
  gap: ${spacing.xxs}px;
  padding: ${spacing.sm}px 0;
`;
