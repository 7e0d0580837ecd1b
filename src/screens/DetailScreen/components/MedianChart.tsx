import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BarChart} from './BarChart';

interface MedianChartProps {
  value: number | null;
  median: number | null;
  district: string;
  formatValue: (value: number) => string;
}

export function MedianChart({
  value,
  median,
  district,
  formatValue,
}: MedianChartProps): ReactElement | null {
  const {t} = useTranslation();
  if (value === null || !median) return null;

  const maximum = Math.max(value, median);
  return (
    <BarChart
      caption={t('detail.median.caption', {district})}
      bars={[
        {label: t('detail.median.thisOne'), valueText: formatValue(value), ratio: value / maximum},
        {
          label: t('detail.median.district'),
          valueText: formatValue(median),
          ratio: median / maximum,
          isMuted: true,
        },
      ]}
    />
  );
}
