import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {
  type ChildClass,
  type ChildProfile,
  getChildClass,
  getSchoolYear,
} from '@naranhi/core/rules/childClass';

import {canChooseStart, listBirthYears} from './childChoices';
import {ChoiceChip, ChoiceGroup} from './Choices';

interface ChildClassPickerProps {
  profile: ChildProfile | null;
  onChange: (profile: ChildProfile | null) => void;
}

export function ChildClassPicker({profile, onChange}: ChildClassPickerProps): ReactElement {
  const {t} = useTranslation();
  const today = new Date();
  const schoolYear = getSchoolYear(today);
  const childClass = profile && getChildClass(profile, today);

  function selectBirthYear(birthYear: number): void {
    const keepsStart = profile && canChooseStart(birthYear, today);
    onChange({birthYear, startSchoolYear: keepsStart ? profile.startSchoolYear : schoolYear});
  }

  const clearButton = (
    <Touchable onPress={() => onChange(null)}>
      <Text variant="label" color="tertiaryText" align="right">
        {t('filters.child.clear')}
      </Text>
    </Touchable>
  );

  return (
    <Column $gap="sm">
      <ChoiceGroup
        role="radiogroup"
        title={t('filters.child.birthYear')}
        action={profile && clearButton}>
        {listBirthYears(today).map(birthYear => (
          <ChoiceChip
            key={birthYear}
            role="radio"
            label={t('filters.child.year', {year: birthYear})}
            isSelected={profile?.birthYear === birthYear}
            onPress={() => selectBirthYear(birthYear)}
          />
        ))}
      </ChoiceGroup>
      {profile && childClass && canChooseStart(profile.birthYear, today) && (
        <Row role="radiogroup" aria-label={t('filters.child.starting')} $wrap $gap="sm">
          <ChoiceChip
            role="radio"
            label={t('filters.child.now')}
            isSelected={!childClass.startsNextMarch}
            onPress={() => onChange({...profile, startSchoolYear: schoolYear})}
          />
          <ChoiceChip
            role="radio"
            label={t('filters.child.nextMarch')}
            isSelected={childClass.startsNextMarch}
            onPress={() => onChange({...profile, startSchoolYear: schoolYear + 1})}
          />
        </Row>
      )}
      <Text
        variant="caption"
        color={childClass ? 'accent' : 'tertiaryText'}
        accessibilityLiveRegion="polite">
        {describeClass(t, childClass, schoolYear)}
      </Text>
    </Column>
  );
}

function describeClass(t: TFunction, childClass: ChildClass | null, schoolYear: number): string {
  if (!childClass) return t('filters.child.hint');
  const {age, startsNextMarch} = childClass;
  return startsNextMarch
    ? t('filters.child.nextMarchClass', {age, year: schoolYear + 1})
    : t('filters.child.currentClass', {age});
}
