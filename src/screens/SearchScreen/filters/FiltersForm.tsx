import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column, Divider} from '@/components/layout';
import {Text} from '@/components/Text';
import {type KindergartenType, kindergartenTypeSchema} from '@naranhi/core/api/kindergarten';

import {type FilterSelection, getSelectedClass} from '../searchRequest';
import {ChildClassPicker} from './ChildClassPicker';
import {ChoiceChip, ChoiceGroup} from './Choices';
import {SwitchRow} from './SwitchRow';

const TYPES = kindergartenTypeSchema.options;
const FLAGS = ['hasVacancy', 'bus', 'afterSchool', 'largePlayground', 'specialClass'] as const;
// `undefined` is the "Any" choice.
const MEAL_CHOICES = [undefined, 'in_house', 'contracted'] as const;
const OPEN_UNTIL_CHOICES = [undefined, '18:00', '19:00', '20:00'] as const;

interface FiltersFormProps {
  draft: FilterSelection;
  onChange: (draft: FilterSelection) => void;
}

export function FiltersForm({draft, onChange}: FiltersFormProps): ReactElement {
  const {t} = useTranslation();
  const {filters, childProfile} = draft;
  const selectedTypes = filters.types ?? [];
  const childClass = getSelectedClass(draft);
  const vacancyNote = childClass?.startsNextMarch ? t('filters.vacancyNextMarchNote') : undefined;

  // An inactive filter is always `undefined`, so that equal searches share one cache key.
  function updateFilters(changes: FilterSelection['filters']): void {
    onChange({...draft, filters: {...filters, ...changes}});
  }

  function toggleType(type: KindergartenType): void {
    const types = selectedTypes.includes(type)
      ? selectedTypes.filter(selectedType => selectedType !== type)
      : [...selectedTypes, type].sort();
    updateFilters({types: types.length > 0 ? types : undefined});
  }

  return (
    <Column $gap="md">
      <ChildClassPicker
        profile={childProfile}
        onChange={profile => onChange({...draft, childProfile: profile})}
      />
      <ChoiceGroup role="group" title={t('figures.label.type')}>
        {TYPES.map(type => (
          <ChoiceChip
            key={type}
            role="checkbox"
            label={t(`figures.type.${type}`)}
            isSelected={selectedTypes.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChoiceGroup>
      {childClass && selectedTypes.includes('home') && (
        <Text variant="caption" color="warning">
          {t('filters.homeExcludedNote')}
        </Text>
      )}
      <Column>
        {FLAGS.map(flag => (
          <SwitchRow
            key={flag}
            label={t(`filters.flag.${flag}`)}
            note={flag === 'hasVacancy' ? vacancyNote : undefined}
            isOn={filters[flag] ?? false}
            onChange={isOn => updateFilters({[flag]: isOn || undefined})}
          />
        ))}
      </Column>
      <Divider />
      <ChoiceGroup role="radiogroup" title={t('figures.label.meals')}>
        {MEAL_CHOICES.map(meal => (
          <ChoiceChip
            key={meal ?? 'any'}
            role="radio"
            label={meal ? t(`figures.meal.${meal}`) : t('filters.any')}
            isSelected={filters.meal === meal}
            onPress={() => updateFilters({meal})}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup role="radiogroup" title={t('filters.openUntil')}>
        {OPEN_UNTIL_CHOICES.map(openUntil => (
          <ChoiceChip
            key={openUntil ?? 'any'}
            role="radio"
            label={openUntil ?? t('filters.any')}
            isSelected={filters.openUntil === openUntil}
            onPress={() => updateFilters({openUntil})}
          />
        ))}
      </ChoiceGroup>
    </Column>
  );
}
