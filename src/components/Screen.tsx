import type {ReactElement, ReactNode} from 'react';
import {type Edge, SafeAreaView} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const ALL_EDGES: Edge[] = [...TAB_EDGES, 'bottom'];

interface ScreenProps {
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Keeps the content above the keyboard. */
  hasTextInput?: boolean;
  children: ReactNode;
}

export function Screen({isTab = false, hasTextInput = false, children}: ScreenProps): ReactElement {
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardArea behavior="padding" enabled={hasTextInput}>
      <SafeArea edges={isTab ? TAB_EDGES : ALL_EDGES}>{children}</SafeArea>
    </KeyboardArea>
  );
}

/** A screen's scrolling content, at least as tall as the screen. */
export const ScreenScrollView = styled.ScrollView.attrs({
  contentContainerStyle: {flexGrow: 1},
  keyboardShouldPersistTaps: 'handled',
})``;

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({theme}) => theme.colors.surface};
`;

const SafeArea = styled(SafeAreaView)`
  flex: 1;
`;
