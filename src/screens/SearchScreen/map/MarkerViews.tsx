import HouseIcon from 'lucide-static/icons/house.svg';
import {memo, type ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {floatingShadow, MAX_PINNED_FONT_SCALE, radii, sizes, spacing} from '@/theme/theme';

const CENTRE_DOT_SIZE = 18;
const CENTRE_HALO_SIZE = 60;
const CENTRE_HALO_ALPHA_HEX = '33';
const CLUSTER_SIZE = 40;

export function CentreView(): ReactElement {
  return (
    <CentreHalo>
      <CentreDot />
    </CentreHalo>
  );
}

interface PinViewProps {
  label: string;
  isOpen: boolean;
  isHomeBased: boolean;
}

export const PinView = memo(function PinView({
  label,
  isOpen,
  isHomeBased,
}: PinViewProps): ReactElement {
  const color = isOpen ? 'onAccent' : 'secondaryText';
  return (
    <Target>
      <PinShape $isOpen={isOpen}>
        {isHomeBased && <Icon source={HouseIcon} size="small" color={color} />}
        <Label color={color}>{label}</Label>
      </PinShape>
    </Target>
  );
});

export const ClusterView = memo(function ClusterView({label}: {label: string}): ReactElement {
  return (
    <Target>
      <ClusterShape>
        <Label color="surface">{label}</Label>
      </ClusterShape>
    </Target>
  );
});

const Label = styled(Text).attrs({
  variant: 'badge',
  maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE,
  numberOfLines: 1,
})``;

/** The map draws a marker into a bitmap of this size, so the padding leaves room for the shadow. */
const Target = styled.View`
  align-items: center;
  justify-content: center;
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.sm}px ${spacing.xs}px;
`;

const Shape = styled.View.attrs({style: {boxShadow: floatingShadow}})`
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  border: 2px solid ${({theme}) => theme.colors.surface};
`;

/** Wider than a cluster, so that the centre still shows when a cluster lies on it. */
const CentreHalo = styled(Target)`
  width: ${CENTRE_HALO_SIZE}px;
  height: ${CENTRE_HALO_SIZE}px;
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.publicType + CENTRE_HALO_ALPHA_HEX};
`;

const CentreDot = styled(Shape)`
  width: ${CENTRE_DOT_SIZE}px;
  height: ${CENTRE_DOT_SIZE}px;
  border-width: 3px;
  background-color: ${({theme}) => theme.colors.publicType};
`;

const PinShape = styled(Shape)<{$isOpen: boolean}>`
  flex-direction: row;
  gap: ${spacing.xxs}px;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border: 1px solid ${({theme, $isOpen}) => theme.colors[$isOpen ? 'surface' : 'outline']};
  background-color: ${({theme, $isOpen}) => theme.colors[$isOpen ? 'accent' : 'raisedSurface']};
`;

const ClusterShape = styled(Shape)`
  min-width: ${CLUSTER_SIZE}px;
  height: ${CLUSTER_SIZE}px;
  padding: 0 ${spacing.xs}px;
  background-color: ${({theme}) => theme.colors.text};
`;
