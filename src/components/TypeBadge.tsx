import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {KindergartenType} from '@naranhi/core/api/kindergarten';

import {Badge} from './Badge';

/** Renders into its parent's row. Home-based centres get a second badge that names their ages. */
export function TypeBadge({type}: {type: KindergartenType}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Badge label={t(`figures.type.${type}`)} tone={type} />
      {type === 'home' && <Badge label={t('figures.mostlyInfants')} />}
    </>
  );
}
