import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useSetAtom} from 'jotai';
import CloseIcon from 'lucide-static/icons/x.svg';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {useAndroidBackHandler} from '@/hooks/useAndroidBackHandler';
import {radii, spacing} from '@/theme/theme';

import {IconButton} from './IconButton';
import {Column} from './layout';
import {openSheetCountAtom} from './SheetProvider';
import {Text} from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** With a footer the sheet is full height, and `children` scroll between the title and it. */
  footer?: ReactElement;
  /** Rendered in a portal: they can use the app's providers, but not the screen's navigation. */
  children: ReactNode;
}

export function Sheet({title, isOpen, onClose, footer, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);

  useAndroidBackHandler(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    modal?.present();
    setOpenSheetCount(count => count + 1);
    return () => {
      modal?.dismiss();
      setOpenSheetCount(count => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  const header = (
    <Header>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <IconButton source={CloseIcon} label={t('common.close')} onPress={onClose} />
    </Header>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      // The library's default labels are English, here and in the components replaced below.
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}

      enableDynamicSizing={!footer}
      snapPoints={footer && FULL_HEIGHT_SNAP_POINTS}
      topInset={insets.top + spacing.xl}
      onDismiss={onClose}>
      <Column $grow role="dialog" aria-label={title} onAccessibilityEscape={onClose}>
        {footer && header}
        <BottomSheetScrollView>
          {!footer && header}
          <Body $bottomInset={footer ? 0 : insets.bottom}>{children}</Body>
        </BottomSheetScrollView>
        {footer && <View style={{paddingBottom: insets.bottom}}>{footer}</View>}
      </Column>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole={null}
      />
    </View>
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <Surface style={style} />;
}

function Handle(): ReactElement {
  return <HandleBar />;
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});

const Surface = styled.View`
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${({theme}) => theme.colors.raisedSurface};
`;

const HandleBar = styled.View`
  align-self: center;
  width: ${spacing.xxl}px;
  height: ${spacing.xs}px;
  margin: ${spacing.sm}px 0;
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.outline};
`;

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding: 0 ${spacing.sm}px ${spacing.sm}px ${spacing.gutter}px;
`;

const Body = styled.View<{$bottomInset: number}>`
  padding: 0 ${spacing.gutter}px ${({$bottomInset}) => $bottomInset + spacing.lg}px;
`;
