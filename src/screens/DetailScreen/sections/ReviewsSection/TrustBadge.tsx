import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import type {Tone} from '@/theme/theme';
import type {Review} from '@naranhi/core/api/reviews';

type ReviewFlag = keyof Review['flags'];

/** In display order. */
export const REVIEW_FLAGS: ReviewFlag[] = ['recent', 'needsCheck', 'lowAd'];

const FLAG_TONES: Record<ReviewFlag, Tone> = {
  recent: 'accent',
  needsCheck: 'warning',
  lowAd: 'neutral',
};

export function TrustBadge({flag}: {flag: ReviewFlag}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`reviews.badges.${flag}.label`)} tone={FLAG_TONES[flag]} />;
}
