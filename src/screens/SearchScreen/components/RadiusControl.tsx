import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useIsOnline} from '@/hooks/useIsOnline';
import {RADII_KM} from '@naranhi/core/api/search';

import {radiusKmAtom} from '../atoms';
import {HeaderChip} from './HeaderChip';

export function RadiusControl(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [selectedRadiusKm, setRadiusKm] = useAtom(radiusKmAtom);

  return (
    <Row role="radiogroup" aria-label={t('search.radius')} $gap="xs">
      {RADII_KM.map(radiusKm => {
        const isSelected = radiusKm === selectedRadiusKm;
        return (
          <Touchable
            key={radiusKm}
            role="radio"
            aria-checked={isSelected}
            disabled={!isOnline}
            onPress={() => setRadiusKm(radiusKm)}>
            <HeaderChip $isSelected={isSelected}>
              <Text
                variant="label"
                color={isSelected ? 'surface' : 'text'}>{`${radiusKm} km`}</Text>
            </HeaderChip>
          </Touchable>
        );
      })}
    </Row>
  );
}
