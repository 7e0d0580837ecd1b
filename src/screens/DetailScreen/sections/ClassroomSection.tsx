import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatArea, formatQuantity} from '@/format/figures';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';
import {countChildren} from '@naranhi/core/rules/enrolment';
import {
  computeAreaPerChildM2,
  computeChildrenPerClass,
  hasFewChildren,
} from '@naranhi/core/rules/figures';

import {DetailSection} from '../components/DetailSection';
import {FactRow} from '../components/FactRow';
import {MedianChart} from '../components/MedianChart';
import {Note} from '../components/Note';
import {formatSectionTerm} from '../formatSectionTerm';

export function ClassroomSection({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const areaPerChildM2 = computeAreaPerChildM2(kindergarten);
  const childCount = countChildren(kindergarten.enrolment);

  return (
    <DetailSection title={t('detail.space.title')}>
      <FactRow
        label={t('figures.label.areaPerChild')}
        value={formatArea(areaPerChildM2, 2)}
        captions={[formatSectionTerm(t, kindergarten, 'rooms')]}
      />
      <MedianChart
        value={areaPerChildM2}
        median={kindergarten.districtMedians.areaPerChildM2}
        district={kindergarten.district}
        formatValue={value => formatArea(value, 2)}
      />
      {hasFewChildren(childCount) && (
        <Note
          tone="warning"
          text={
            childCount === 0
              ? t('detail.space.noChildren')
              : t('detail.space.fewChildren', {value: childCount})
          }
        />
      )}
      <FactRow
        label={t('detail.space.totalArea')}
        value={formatArea(kindergarten.classroomAreaM2, 0)}
      />
      <FactRow
        label={t('figures.label.childrenPerClass')}
        value={formatQuantity(t, computeChildrenPerClass(kindergarten), 'people', 1)}
      />
    </DetailSection>
  );
}
