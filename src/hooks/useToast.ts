import {useCallback} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-root-toast';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';

import {radii, sizes, spacing, typography} from '@/theme/theme';

const TOAST_DURATION_MS = 2500;

let visibleToast: ReturnType<typeof Toast.show> | null = null;

export function hideToast(): void {
  if (visibleToast) Toast.hide(visibleToast);
  visibleToast = null;
}

/** Returns a function that shows and announces a message, replacing the visible one. */
export function useToast(): (message: string) => void {
  const {colors} = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;

  return useCallback(
    message => {
      hideToast();
      visibleToast = Toast.show(message, {
        duration: TOAST_DURATION_MS,
        position: -(bottomInset + sizes.tabBar + spacing.xl),
        opacity: 1,
        shadow: false,
        backgroundColor: colors.text,
        textColor: colors.surface,
        textStyle: typography.label,
        containerStyle: {
          borderRadius: radii.control,
          paddingHorizontal: spacing.lg,
          paddingVertical: spacing.md,
        },
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [bottomInset, colors],
  );
}
