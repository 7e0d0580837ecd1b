import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Article} from '@/components/Article';

const SUBJECTS = [
  'kindergartens',
  'childcare',
  'openPlaces',
  'addresses',
  'reviews',
  'map',
] as const;

export function DataCreditsScreen(): ReactElement {
  const {t} = useTranslation();
  const sections = SUBJECTS.map(subject => t(`settings.credits.${subject}`, {returnObjects: true}));
  return <Article title={t('settings.credits.title')} sections={sections} />;
}
