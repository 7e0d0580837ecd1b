import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import PlusIcon from 'lucide-static/icons/plus.svg';
import RemoveIcon from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {removeTrayItemAtom, type TrayItem} from '@/atoms/compareTray';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {MAX_PINNED_FONT_SCALE, radii, spacing} from '@/theme/theme';

import {LabelColumn} from './LabelColumn';

// Leaves a full touch target below the remove button, which overlaps the card.
const MIN_NAME_CARD_HEIGHT = 76;

interface ColumnHeadersProps {
  items: TrayItem[];
  hasLabelColumn: boolean;
}

export function ColumnHeaders({items, hasLabelColumn}: ColumnHeadersProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const removeItem = useSetAtom(removeTrayItemAtom);

  return (
    <Container testID="column-headers">
      {hasLabelColumn && <LabelColumn />}
      {items.map(({kindergartenId, name, type}) => (
        <Header key={kindergartenId}>
          <NameCard
            aria-label={name}
            onPress={() => navigation.navigate('Detail', {id: kindergartenId, name, type})}>
            <Text
              variant="labelStrong"
              align="center"
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {allowBreakBeforeSuffix(name)}
            </Text>
          </NameCard>
          <RemoveButton
            aria-label={t('compare.remove', {name})}
            onPress={() => removeItem(kindergartenId)}>
            <RemoveDisc>
              <Icon source={RemoveIcon} size="small" color="secondaryText" />
            </RemoveDisc>
          </RemoveButton>
        </Header>
      ))}
      {items.length === 1 && (
        <Header>
          <AddCard onPress={() => navigation.navigate('Tabs', {screen: 'Search'})}>
            <Icon source={PlusIcon} size="small" color="accent" />
            <Text
              variant="labelStrong"
              color="accent"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {t('compare.addAnother')}
            </Text>
          </AddCard>
        </Header>
      )}
    </Container>
  );
}

/** Inserts a zero-width space, so that 새롬자연유치원 wraps before 유치원 and not inside it. */
function allowBreakBeforeSuffix(name: string): string {
  return name.replace(/병설유치원|유치원|어린이집/, '\u200B$&');
}

const Container = styled.View`
  flex-direction: row;
  gap: ${spacing.xs}px;
  padding: 0 ${spacing.gutter}px ${spacing.sm}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.line};
`;

const Header = styled.View`
  flex: 1;
  padding-top: ${spacing.md}px;
`;

const NameCard = styled(Touchable)`
  flex-grow: 1;
  min-height: ${MIN_NAME_CARD_HEIGHT}px;
  padding: ${spacing.lg}px ${spacing.xs}px;
  border-radius: ${radii.card}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const AddCard = styled(NameCard)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  border: 1px dashed ${({theme}) => theme.colors.outline};
  background-color: transparent;
`;

const RemoveButton = styled(Touchable)`
  position: absolute;
  top: 0;
  right: 0;
  align-items: flex-end;
  justify-content: flex-start;
`;

const RemoveDisc = styled.View`
  padding: ${spacing.xs}px;
  border: 1px solid ${({theme}) => theme.colors.outline};
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.surface};
`;
