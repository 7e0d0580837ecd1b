import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import CloseIcon from 'lucide-static/icons/x.svg';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';

import {useAndroidBackHandler} from '@/hooks/useAndroidBackHandler';
import {radii, spacing} from '@/theme/theme';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered in a portal: they can use the app's providers, but not the screen's navigation. */
  children: ReactNode;
}

export function Sheet({title, isOpen, onClose, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useAndroidBackHandler(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    modal?.present();
    return () => modal?.dismiss();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      backgroundStyle={{backgroundColor: colors.raisedSurface, borderRadius: radii.sheet}}
      handleIndicatorStyle={{backgroundColor: colors.outline}}
      onDismiss={onClose}>
      <BottomSheetScrollView contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}>
        <Header>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton source={CloseIcon} label={t('common.close')} onPress={onClose} />
        </Header>
        <Body>{children}</Body>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding: 0 ${spacing.sm}px ${spacing.sm}px ${spacing.gutter}px;
`;

const Body = styled.View`
  padding: 0 ${spacing.gutter}px;
`;
