import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import SchoolIcon from 'lucide-static/icons/school.svg';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import SearchIllustration from '@/assets/illustrations/search.svg';
import {Banner} from '@/components/Banner';
import {Skeleton} from '@/components/Skeleton';
import {StateMessage} from '@/components/StateMessage';
import {splitAddressLabel} from '@/format/address';
import {spacing} from '@/theme/theme';
import type {AddressSuggestion, NameMatch} from '@naranhi/core/api/suggestions';

import {useSuggestions} from '../hooks/useSuggestions';
import {Section} from './Section';
import {SuggestionRow} from './SuggestionRow';

const SKELETON_WIDTHS_PERCENT = [20, 72, 56, 64];
/** For such a query the kindergartens come first, where the keyboard does not hide them. */
const KINDERGARTEN_NAME_PATTERN = /유치|병설|어린이집/;

interface SuggestionsProps {
  query: string;
  onSelectAddress: (address: AddressSuggestion) => void;
  onSelectKindergarten: (kindergarten: NameMatch) => void;
}

export function Suggestions({
  query,
  onSelectAddress,
  onSelectKindergarten,
}: SuggestionsProps): ReactNode {
  const {t} = useTranslation();
  const {data, isPaused, isPlaceholderData, refetch} = useSuggestions(query);

  // The offline banner explains a paused request.
  if (isPaused) return null;
  if (!data) return <SuggestionsSkeleton />;

  const {addresses, kindergartens, isIncomplete} = data;
  if (!isIncomplete && addresses.length === 0 && kindergartens.length === 0) {
    if (isPlaceholderData) return <SuggestionsSkeleton />;
    return (
      <StateMessage
        illustration={SearchIllustration}
        title={t('address.noMatch', {query: data.query})}
        description={t('address.noMatchDescription')}
      />
    );
  }

  const errorBanner = isIncomplete && (
    <Banner
      key="error"
      message={t('address.loadError')}
      tone="danger"
      icon={AlertIcon}
      action={{label: t('common.retry'), onPress: () => void refetch()}}
    />
  );
  const addressSection = addresses.length > 0 && (
    <Section key="addresses" title={t('address.addresses')}>
      {addresses.map(address => (
        <SuggestionRow
          key={`${address.label}:${address.lat}:${address.lng}`}
          icon={PinIcon}
          {...splitAddressLabel(address.label)}
          accessibilityLabel={address.label}
          query={data.query}
          onPress={() => onSelectAddress(address)}
        />
      ))}
    </Section>
  );
  const kindergartenSection = kindergartens.length > 0 && (
    <Section key="kindergartens" title={t('address.kindergartens')}>
      {kindergartens.map(kindergarten => {
        const {id, name, district, type} = kindergarten;
        const typeLabel = t(`figures.type.${type}`);
        return (
          <SuggestionRow
            key={id}
            icon={SchoolIcon}
            title={name}
            detail={`${district} · ${typeLabel}`}
            accessibilityLabel={`${name}, ${district}, ${typeLabel}`}
            query={data.query}
            onPress={() => onSelectKindergarten(kindergarten)}
          />
        );
      })}
    </Section>
  );
  return KINDERGARTEN_NAME_PATTERN.test(data.query)
    ? [errorBanner, kindergartenSection, addressSection]
    : [errorBanner, addressSection, kindergartenSection];
}

function SuggestionsSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <SkeletonLines accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_WIDTHS_PERCENT.map(widthPercent => (
        <Skeleton key={widthPercent} $widthPercent={widthPercent} $height={20} />
      ))}
    </SkeletonLines>
  );
}

const SkeletonLines = styled.View`
  gap: ${spacing.xl}px;
  padding: ${spacing.lg}px ${spacing.gutter}px;
`;
