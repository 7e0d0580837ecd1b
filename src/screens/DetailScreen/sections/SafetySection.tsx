import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/Text';
import {formatDate} from '@/format/dates';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

import {DetailSection} from '../components/DetailSection';
import {FactRow} from '../components/FactRow';
import {formatSectionTerm} from '../formatSectionTerm';

export function SafetySection({
  kindergarten,
}: {
  kindergarten: KindergartenDetail;
}): ReactElement | null {
  const {t} = useTranslation();
  if (kindergarten.inspections.length === 0) return null;

  return (
    <DetailSection
      title={t('detail.safety.title')}
      accessory={
        <Text variant="caption" color="tertiaryText">
          {formatSectionTerm(t, kindergarten, 'safety')}
        </Text>
      }>
      {kindergarten.inspections.map(({kind, status, date}) => (
        <FactRow
          key={kind}
          label={t(`detail.safety.kind.${kind}`)}
          value={t(`detail.safety.status.${status}`)}
          valueColor={status === 'failed' ? 'danger' : 'text'}
          captions={[date && formatDate(t, date)]}
        />
      ))}
    </DetailSection>
  );
}
