import {useNavigation} from '@react-navigation/native';
import CloseIcon from 'lucide-static/icons/x.svg';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {IconButton} from '@/components/IconButton';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {sizes, spacing} from '@/theme/theme';

import {getWebHost} from './webUrl';

/** A long host is truncated at its start, because its end identifies the site. */
export function HostBar({url, children}: {url: string; children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Container>
      <IconButton
        source={CloseIcon}
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <Column $grow>
        <Text role="heading" variant="labelStrong" numberOfLines={1} ellipsizeMode="head">
          {getWebHost(url)}
        </Text>
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${sizes.topBar}px;
  padding: 0 ${spacing.xs}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.line};
`;
