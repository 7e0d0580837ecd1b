import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  formatArea,
  formatBuses,
  formatMealType,
  formatQuantity,
  formatYesNo,
} from '@/format/figures';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

import {DetailSection} from '../components/DetailSection';
import {FactRow} from '../components/FactRow';
import {Note} from '../components/Note';
import {formatSectionTerm} from '../formatSectionTerm';

export function FacilitiesSection({
  kindergarten,
}: {
  kindergarten: KindergartenDetail;
}): ReactElement {
  const {t} = useTranslation();
  const {cctvCount, cctvIndoorCount, cctvOutdoorCount} = kindergarten;
  const {mealType, mealWording, afterSchoolCloseTime, indoorPlaygroundAreaM2} = kindergarten;
  const meals = mealType === 'unknown' && mealWording ? mealWording : formatMealType(t, mealType);
  const mayIncludeSchool =
    kindergarten.kind === 'public_annex' && Boolean(cctvCount || indoorPlaygroundAreaM2);

  return (
    <DetailSection title={t('detail.services.title')}>
      <FactRow
        label={t('figures.label.buses')}
        value={formatBuses(t, kindergarten)}
        captions={[formatSectionTerm(t, kindergarten, 'bus')]}
      />
      <FactRow
        label={t('figures.label.cctv')}
        value={formatQuantity(t, cctvCount, 'machines')}
        captions={[
          cctvIndoorCount !== null &&
            cctvOutdoorCount !== null &&
            t('detail.services.cctvSplit', {indoor: cctvIndoorCount, outdoor: cctvOutdoorCount}),
          formatSectionTerm(t, kindergarten, 'safety'),
        ]}
      />
      <FactRow
        label={t('figures.label.meals')}
        value={meals}
        captions={[
          mealWording !== meals && mealWording,
          formatSectionTerm(t, kindergarten, 'meals'),
        ]}
      />
      <FactRow
        label={t('figures.label.afterSchool')}
        value={formatYesNo(t, kindergarten.afterSchool)}
        captions={[
          afterSchoolCloseTime &&
            t('detail.services.afterSchoolUntil', {time: afterSchoolCloseTime}),
          formatSectionTerm(t, kindergarten, 'afterSchool'),
        ]}
      />
      <FactRow
        label={t('figures.label.largePlayground')}
        value={formatYesNo(t, kindergarten.largeIndoorPlayground)}
        captions={[
          Boolean(indoorPlaygroundAreaM2) &&
            t('detail.services.gymArea', {area: formatArea(indoorPlaygroundAreaM2, 0)}),
          formatSectionTerm(t, kindergarten, 'rooms'),
        ]}
      />
      {mayIncludeSchool && <Note text={t('detail.services.annexNote')} />}
    </DetailSection>
  );
}
