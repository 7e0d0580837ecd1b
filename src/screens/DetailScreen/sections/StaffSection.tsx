import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatQuantity} from '@/format/figures';
import type {KindergartenDetail, StaffByExperience} from '@naranhi/core/api/kindergarten';
import {countChildren} from '@naranhi/core/rules/enrolment';
import {
  computeAverageExperienceYears,
  computeChildrenPerTeacher,
  EXPERIENCE_BANDS,
  hasFewChildren,
} from '@naranhi/core/rules/figures';

import {BarChart} from '../components/BarChart';
import {DetailSection} from '../components/DetailSection';
import {FactRow} from '../components/FactRow';
import {MedianChart} from '../components/MedianChart';
import {formatSectionTerm} from '../formatSectionTerm';

export function StaffSection({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const {staffTotal, teacherCount, staffByExperience} = kindergarten;
  const childrenPerTeacher = computeChildrenPerTeacher(kindergarten);
  const childCount = countChildren(kindergarten.enrolment);

  return (
    <DetailSection title={t('detail.staff.title')}>
      <FactRow
        label={t('figures.label.staffCount')}
        value={formatQuantity(t, staffTotal, 'people')}
        captions={[
          teacherCount !== null && t('detail.staff.teacherCount', {value: teacherCount}),
          formatSectionTerm(t, kindergarten, 'staff'),
        ]}
      />
      <FactRow
        label={t('figures.label.childrenPerTeacher')}
        value={formatQuantity(t, childrenPerTeacher, 'people', 1)}
        captions={[
          hasFewChildren(childCount) && t('compare.note.fewChildren', {value: childCount}),
        ]}
      />
      <MedianChart
        value={childrenPerTeacher}
        median={kindergarten.districtMedians.childrenPerTeacher}
        district={kindergarten.district}
        formatValue={value => formatQuantity(t, value, 'people', 1)}
      />
      <FactRow
        label={t('figures.label.averageExperience')}
        value={formatQuantity(t, computeAverageExperienceYears(staffByExperience), 'years', 1)}
        captions={[t('figures.experienceCaption'), formatSectionTerm(t, kindergarten, 'tenure')]}
      />
      {staffByExperience && <ExperienceChart staffByExperience={staffByExperience} />}
    </DetailSection>
  );
}

function ExperienceChart({
  staffByExperience,
}: {
  staffByExperience: StaffByExperience;
}): ReactElement {
  const {t} = useTranslation();
  const largestBandCount = Math.max(1, ...Object.values(staffByExperience));
  const bars = EXPERIENCE_BANDS.map(({band}) => ({
    label: t(`detail.staff.band.${band}`),
    valueText: formatQuantity(t, staffByExperience[band], 'people'),
    ratio: staffByExperience[band] / largestBandCount,
  }));
  return <BarChart bars={bars} />;
}
