import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Badge} from '@/components/Badge';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {TypeBadge} from '@/components/TypeBadge';
import {formatDistance} from '@/format/figures';
import {spacing} from '@/theme/theme';
import type {KindergartenKind, KindergartenType} from '@naranhi/core/api/kindergarten';

interface TitleSectionProps {
  name: string;
  type: KindergartenType;
  kind: KindergartenKind | null;
  distanceM: number | undefined;
}

export function TitleSection({name, type, kind, distanceM}: TitleSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Container>
      <Row $wrap $gap="xs">
        <TypeBadge type={type} />
        {kind !== null && kind !== 'home_childcare' && <Badge label={t(`detail.kind.${kind}`)} />}
        {distanceM !== undefined && (
          <Distance variant="label" color="secondaryText">
            {formatDistance(distanceM)}
          </Distance>
        )}
      </Row>
      <Text role="heading" variant="title" selectable>
        {name}
      </Text>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.gutter}px ${spacing.md}px;
`;

const Distance = styled(Text)`
  margin-left: ${spacing.xs}px;
`;
