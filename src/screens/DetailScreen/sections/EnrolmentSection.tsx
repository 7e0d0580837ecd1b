import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {TermLabel} from '@/components/TermLabel';
import {Text} from '@/components/Text';
import {formatDate} from '@/format/dates';
import {formatQuantity, UNKNOWN_VALUE} from '@/format/figures';
import {formatPlaceCount, summarizeOpenPlaces} from '@/format/openPlaces';
import {useChildClass} from '@/hooks/useChildClass';
import type {
  EnrolmentRow,
  KindergartenDetail,
  KindergartenType,
} from '@naranhi/core/api/kindergarten';
import {getAgePlaces} from '@naranhi/core/rules/agePlaces';
import {getBirthYear, getSchoolYear} from '@naranhi/core/rules/childClass';
import {findClass, isClassRun} from '@naranhi/core/rules/enrolment';

import {type Bar, BarChart} from '../components/BarChart';
import {DetailSection} from '../components/DetailSection';
import {FactRow} from '../components/FactRow';

export function EnrolmentSection({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const {enrolment, openPlaces, vacancy, licensedCapacity, type, dataTerm} = kindergarten;
  const bars = enrolment.filter(isClassRun).map(row => buildBar(t, row, type));

  return (
    <DetailSection title={t('detail.enrolment.title')} accessory={<TermLabel terms={[dataTerm]} />}>
      <FactRow
        label={t('figures.label.openPlaces')}
        value={formatPlaceCount(t, openPlaces)}
        valueColor={openPlaces ? 'accent' : 'text'}
        captions={[
          vacancy
            ? t('detail.enrolment.reportedOn', {date: formatDate(t, vacancy.asOf)})
            : t('detail.enrolment.estimated'),
          findClass(enrolment, 'special') && t('detail.enrolment.specialNote'),
        ]}
      />
      <ChildPlacesRow kindergarten={kindergarten} />
      {bars.length > 0 && <BarChart bars={bars} caption={t('detail.enrolment.columnLegend')} />}
      <FactRow
        label={t('detail.enrolment.licensedCapacity')}
        value={formatQuantity(t, licensedCapacity, 'people')}
      />
      {type !== 'home' && <AgeExplanation />}
    </DetailSection>
  );
}

function ChildPlacesRow({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement | null {
  const {t} = useTranslation();
  const childClass = useChildClass();
  if (!childClass) return null;

  const agePlaces = getAgePlaces(kindergarten, childClass.age);
  const {status, text, note} = summarizeOpenPlaces(t, {...kindergarten, agePlaces}, childClass);
  return (
    <FactRow
      label={t('detail.enrolment.myChild')}
      value={text}
      valueColor={status === 'open' ? 'accent' : 'text'}
      captions={[childClass.startsNextMarch && t('detail.enrolment.startsNextMarch'), note]}
    />
  );
}

function AgeExplanation(): ReactElement {
  const {t} = useTranslation();
  const {age, startsNextMarch} = useChildClass() ?? {age: 3, startsNextMarch: false};
  const schoolYear = getSchoolYear(new Date()) + (startsNextMarch ? 1 : 0);
  return (
    <Text variant="caption" color="tertiaryText">
      {t('detail.enrolment.ageExplanation', {
        schoolYear,
        age,
        birthYear: getBirthYear(schoolYear, age),
      })}
    </Text>
  );
}

function buildBar(t: TFunction, {age, quota, current}: EnrolmentRow, type: KindergartenType): Bar {
  const ratio = current && quota !== null ? current / quota : 0;
  return {
    label: formatClassName(t, age, type),
    valueText: `${current ?? UNKNOWN_VALUE} / ${quota ?? UNKNOWN_VALUE}`,
    ratio,
    isMuted: ratio >= 1 || age === 'special',
  };
}

function formatClassName(t: TFunction, age: EnrolmentRow['age'], type: KindergartenType): string {
  if (type === 'home') return t('detail.enrolment.allAges');
  return typeof age === 'number' ? t('detail.enrolment.age', {age}) : t(`detail.enrolment.${age}`);
}
