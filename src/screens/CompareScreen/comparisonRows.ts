import type {TFunction} from 'i18next';

import {roundUpDistanceM, type TrayItem} from '@/atoms/compareTray';
import {
  formatArea,
  formatBuses,
  formatDistance,
  formatMealType,
  formatQuantity,
  formatYesNo,
  UNKNOWN_VALUE,
} from '@/format/figures';
import {formatMixedClassNote, formatPlaceCount, getPlaceCount} from '@/format/openPlaces';
import type {ChildClass} from '@naranhi/core/rules/childClass';
import {hasFewChildren} from '@naranhi/core/rules/figures';
import {highlightBest, highlightYes} from '@naranhi/core/rules/highlights';

export interface ComparisonCell {
  item: TrayItem;
  text: string;
  /** Says why the figure could mislead. */
  note: string | undefined;
  isBest: boolean;
}

export interface ComparisonRow {
  label: string;
  footnote: string | undefined;
  cells: ComparisonCell[];
}

interface RowDefinition {
  label: string;
  footnote?: string;
  getText: (item: TrayItem) => string;
  getNote?: (item: TrayItem) => string | undefined;
  /** One entry per column. Omitted for a row that has no best value. */
  highlights?: boolean[];
}

/** Builds the table that both the screen and the shared text show. */
export function buildComparisonRows(
  t: TFunction,
  items: TrayItem[],
  childClass: ChildClass | null,
): ComparisonRow[] {
  return defineRows(t, items, childClass).map(
    ({label, footnote, getText, getNote, highlights}) => ({
      label,
      footnote,
      cells: items.map((item, index) => ({
        item,
        text: getText(item),
        note: getNote?.(item),
        isBest: highlights?.[index] ?? false,
      })),
    }),
  );
}

export function listFootnotes(rows: ComparisonRow[]): string[] {
  return rows.filter(row => row.footnote).map(({label, footnote}) => `※ ${label}: ${footnote}`);
}

function defineRows(
  t: TFunction,
  items: TrayItem[],
  childClass: ChildClass | null,
): RowDefinition[] {
  function getValues<Key extends keyof TrayItem>(key: Key): TrayItem[Key][] {
    return items.map(item => item[key]);
  }
  function getFewChildrenNote({childCount}: TrayItem, figure: number | null): string | undefined {
    return figure !== null && hasFewChildren(childCount)
      ? t('compare.note.fewChildren', {value: childCount})
      : undefined;
  }
  function getAnnexNote({isAnnex}: TrayItem, figure: number | boolean | null): string | undefined {
    return isAnnex && figure ? t('compare.note.annex') : undefined;
  }

  return [
    {
      label: t('figures.label.distance'),
      getText: item => formatItemDistance(t, item),
      highlights: highlightBest(getValues('distanceM'), 'lowest'),
    },
    {
      label: t('figures.label.type'),
      getText: ({type}) => t(`figures.type.${type}`),
      getNote: ({type}) => (type === 'home' ? t('figures.mostlyInfants') : undefined),
    },
    childClass
      ? defineChildPlacesRow(t, items, childClass)
      : {
          label: t('figures.label.openPlaces'),
          getText: item => formatPlaceCount(t, item.openPlaces),
          highlights: highlightBest(getValues('openPlaces'), 'highest'),
        },
    {
      label: t('figures.label.areaPerChild'),
      getText: item => formatArea(item.areaPerChildM2, 2),
      getNote: item => getFewChildrenNote(item, item.areaPerChildM2),
      highlights: highlightBest(getValues('areaPerChildM2'), 'highest'),
    },
    {
      label: t('figures.label.staffCount'),
      getText: item =>
        item.isPartial ? t('compare.notLoaded') : formatQuantity(t, item.staffTotal, 'people'),
      highlights: highlightBest(getValues('staffTotal'), 'highest'),
    },
    {
      label: t('figures.label.averageExperience'),
      footnote: t('figures.experienceCaption'),
      getText: item =>
        item.isPartial
          ? t('compare.notLoaded')
          : formatQuantity(t, item.averageExperienceYears, 'years', 1),
      highlights: highlightBest(getValues('averageExperienceYears'), 'highest'),
    },
    {
      label: t('figures.label.buses'),
      getText: item => formatBuses(t, item),
      highlights: highlightBuses(items),
    },
    {
      label: t('figures.label.cctv'),
      getText: item => formatQuantity(t, item.cctvCount, 'machines'),
      getNote: item => getAnnexNote(item, item.cctvCount),
      highlights: highlightBest(getValues('cctvCount'), 'highest'),
    },
    {label: t('figures.label.meals'), getText: item => formatMealType(t, item.mealType)},
    {
      label: t('figures.label.afterSchool'),
      getText: item => formatYesNo(t, item.afterSchool),
      highlights: highlightYes(getValues('afterSchool')),
    },
    {
      label: t('figures.label.playground'),
      footnote: t('compare.playgroundCaption'),
      getText: item => formatYesNo(t, item.largeIndoorPlayground),
      getNote: item => getAnnexNote(item, item.largeIndoorPlayground),
      highlights: highlightYes(getValues('largeIndoorPlayground')),
    },
    {
      label: t('figures.label.childrenPerTeacher'),
      getText: item => formatQuantity(t, item.childrenPerTeacher, 'people', 1),
      getNote: item => getFewChildrenNote(item, item.childrenPerTeacher),
      highlights: highlightBest(getValues('childrenPerTeacher'), 'lowest'),
    },
    {
      label: t('figures.label.childrenPerClass'),
      getText: item =>
        item.isPartial
          ? t('compare.notLoaded')
          : formatQuantity(t, item.childrenPerClass, 'people', 1),
      highlights: highlightBest(getValues('childrenPerClass'), 'lowest'),
    },
    {label: t('figures.label.closeTime'), getText: item => item.closeTime ?? UNKNOWN_VALUE},
  ];
}

function formatItemDistance(t: TFunction, {distanceM, isDistanceRounded}: TrayItem): string {
  if (distanceM === null || !isDistanceRounded) return formatDistance(distanceM, 2);
  return t('compare.within', {distance: formatDistance(roundUpDistanceM(distanceM))});
}

/** Shows the open places for the child's age or, for a March start, the size of the class. */
function defineChildPlacesRow(
  t: TFunction,
  items: TrayItem[],
  {age, startsNextMarch}: ChildClass,
): RowDefinition {
  function countPlaces({openPlaces, placesByAge}: TrayItem): number | null {
    return getPlaceCount({openPlaces, agePlaces: placesByAge[age]}, {age, startsNextMarch});
  }

  return {
    label: t(startsNextMarch ? 'compare.classSize' : 'compare.openPlacesForAge', {age}),
    footnote: startsNextMarch ? t('compare.classSizeCaption') : undefined,
    getText: item => {
      if (item.placesByAge[age] === null) return t('figures.openPlaces.noClass', {age});
      const placeCount = countPlaces(item);
      return startsNextMarch
        ? formatQuantity(t, placeCount, 'people')
        : formatPlaceCount(t, placeCount);
    },
    getNote: item => {
      const agePlaces = item.placesByAge[age];
      return agePlaces ? formatMixedClassNote(t, agePlaces) : undefined;
    },
    highlights: highlightBest(items.map(countPlaces), 'highest'),
  };
}

/** No bus is never the best value beside a centre that runs an undisclosed number of them. */
function highlightBuses(items: TrayItem[]): boolean[] {
  const isAnyBusRun = items.some(item => item.hasBus);
  const busCounts = items.map(({busCount}) => (isAnyBusRun && busCount === 0 ? null : busCount));
  return highlightBest(busCounts, 'highest');
}
