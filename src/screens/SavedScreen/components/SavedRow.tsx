import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import HeartIcon from 'lucide-static/icons/heart.svg';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {toggleSavedKindergartenAtom, updateSavedKindergartenAtom} from '@/atoms/savedKindergartens';
import {createSnapshotFromDetail, type Snapshot} from '@/atoms/snapshot';
import {CompareButton} from '@/components/CompareButton';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/layout';
import {OpenPlacesLabel} from '@/components/OpenPlacesLabel';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {TypeBadge} from '@/components/TypeBadge';
import {summarizeOpenPlaces} from '@/format/openPlaces';
import {useAddToCompare} from '@/hooks/useAddToCompare';
import {useChildClass} from '@/hooks/useChildClass';
import {useIsSaved} from '@/hooks/useIsSaved';
import {useKindergarten} from '@/hooks/useKindergarten';
import {spacing} from '@/theme/theme';

export function SavedRow({storedSnapshot}: {storedSnapshot: Snapshot}): ReactElement {
  const {data: detail} = useKindergarten(storedSnapshot.kindergartenId);
  const snapshot = detail ? createSnapshotFromDetail(detail) : storedSnapshot;
  const {kindergartenId, name, type, district, openPlaces, placesByAge} = snapshot;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const addToCompare = useAddToCompare();
  const toggleSaved = useSetAtom(toggleSavedKindergartenAtom);
  const updateSaved = useSetAtom(updateSavedKindergartenAtom);
  const childClass = useChildClass();
  const isSaved = useIsSaved(kindergartenId);
  const isDelisted = detail === null;
  const agePlaces = childClass ? placesByAge[childClass.age] : undefined;

  useEffect(() => {
    if (detail) updateSaved(createSnapshotFromDetail(detail));
  }, [detail, updateSaved]);

  return (
    <Row>
      <Summary onPress={() => navigation.navigate('Detail', {id: kindergartenId, name, type})}>
        <Row $wrap $gap="sm">
          <TypeBadge type={type} />
          <Text variant="caption" color="tertiaryText">
            {district}
          </Text>
        </Row>
        <Text variant="bodyStrong">{name}</Text>
        {isDelisted ? (
          <Text variant="label" color="warning">
            {t('saved.gone')}
          </Text>
        ) : (
          <OpenPlacesLabel summary={summarizeOpenPlaces(t, {openPlaces, agePlaces}, childClass)} />
        )}
      </Summary>
      <Actions>
        <IconButton
          source={HeartIcon}
          color={isSaved ? 'accent' : 'tertiaryText'}
          isFilled={isSaved}
          label={t(isSaved ? 'saved.remove' : 'saved.restore', {name})}
          onPress={() => toggleSaved(snapshot)}
        />
        {!isDelisted && (
          <CompareButton
            kindergartenId={kindergartenId}
            name={name}
            onPress={() => addToCompare({snapshot})}
          />
        )}
      </Actions>
    </Row>
  );
}

const Summary = styled(Touchable)`
  flex: 1;
  gap: ${spacing.xs}px;
  padding: ${spacing.lg}px ${spacing.sm}px ${spacing.lg}px ${spacing.gutter}px;
`;

const Actions = styled.View`
  align-items: flex-end;
  max-width: 50%;
  padding-right: ${spacing.gutter}px;
`;
