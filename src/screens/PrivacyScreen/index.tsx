import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Article} from '@/components/Article';

const SUBJECTS = ['location', 'device', 'feedback', 'thirdParties'] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  const sections = SUBJECTS.map(subject => t(`settings.privacy.${subject}`, {returnObjects: true}));
  return <Article title={t('settings.privacy.title')} sections={sections} />;
}
