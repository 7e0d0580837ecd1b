import InfoIcon from 'lucide-static/icons/info.svg';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {Column, Divider, Row} from '@/components/layout';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {RECENT_REVIEW_DAYS} from '@naranhi/core/rules/reviewFlags';

import {REVIEW_FLAGS, TrustBadge} from './TrustBadge';

/** A button and the sheet that it opens, which explains each trust badge. */
export function BadgeGuide(): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <GuideButton onPress={() => setIsOpen(true)}>
        <Row $gap="xs">
          <Icon source={InfoIcon} size="small" color="secondaryText" />
          <Text variant="label" color="secondaryText">
            {t('reviews.badgeGuide')}
          </Text>
        </Row>
      </GuideButton>
      <Sheet title={t('reviews.badgeGuide')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column $gap="lg">
          {REVIEW_FLAGS.map(flag => (
            <Column key={flag} $gap="sm">
              <Row>
                <TrustBadge flag={flag} />
              </Row>
              <Text variant="bodySmall" color="secondaryText">
                {t(`reviews.badges.${flag}.explanation`, {days: RECENT_REVIEW_DAYS})}
              </Text>
            </Column>
          ))}
          <Divider />
          <Text variant="caption" color="tertiaryText">
            {t('reviews.badgeGuideNote')}
          </Text>
        </Column>
      </Sheet>
    </>
  );
}

const GuideButton = styled(Touchable)`
  max-width: 100%;
`;
