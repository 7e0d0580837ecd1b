import ClockIcon from 'lucide-static/icons/clock.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import PhoneIcon from 'lucide-static/icons/phone.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import styled from 'styled-components/native';

import {Button} from '@/components/Button';
import {Icon, type SvgSource} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {UNKNOWN_VALUE} from '@/format/figures';
import {useToast} from '@/hooks/useToast';
import {spacing} from '@/theme/theme';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

export function ContactSection({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {address, openTime, closeTime, phone, kind} = kindergarten;
  const hours = openTime && closeTime ? `${openTime}–${closeTime}` : UNKNOWN_VALUE;

  function startCall(): void {
    Linking.openURL(`tel:${phone}`).catch(() => showToast(t('detail.callError', {phone})));
  }

  return (
    <Container>
      <ContactLine icon={PinIcon} text={address} />
      <Row $gap="sm">
        <Column $grow $gap="sm">
          <ContactLine icon={ClockIcon} text={`${t('detail.hours')} ${hours}`} />
          <ContactLine icon={PhoneIcon} text={phone ?? `${t('detail.phone')} ${UNKNOWN_VALUE}`} />
        </Column>
        {phone !== null && (
          <Button
            label={t('detail.call')}
            icon={PhoneIcon}
            variant="tinted"
            size="medium"
            onPress={startCall}
          />
        )}
      </Row>
      {kind !== null && (
        <Text variant="caption" color="tertiaryText">
          {t(`detail.kindExplanation.${kind}`)}
        </Text>
      )}
    </Container>
  );
}

function ContactLine({icon, text}: {icon: SvgSource; text: string}): ReactElement {
  return (
    <Row $gap="sm">
      <Icon source={icon} size="small" color="tertiaryText" />
      <Text variant="bodySmall" color="secondaryText" selectable>
        {text}
      </Text>
    </Row>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.gutter}px ${spacing.gutter}px;
`;
