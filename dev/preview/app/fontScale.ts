import {Dimensions} from 'react-native';

import {getMaxFontScale, type TextVariant, typography} from '@/theme/theme';

import {getDeviceState, subscribeToDeviceState} from '../deviceStore';

// The DOM does not record allowFontScaling or maxFontSizeMultiplier. The tab bar, which turns
// scaling off, is exempt. Other text scales to its variant's limit, even if it sets a lower one.
const SCALABLE_SELECTOR = ':not(a[role="tab"] *)';

/** Stands in for the system's text size, which react-native-web lacks. Call it before rendering. */
export function followDeviceFontScale(): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  // react-native-web resets fontScale to 1 on each resize and then calls its listeners in order.
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = getDeviceState().fontScale;
  });

  function applyFontScale(): void {
    styleElement.textContent = createStyleSheet(getDeviceState().fontScale);
    visualViewport?.dispatchEvent(new Event('resize'));
  }
  applyFontScale();
  subscribeToDeviceState(applyFontScale);
}

/** Selects each text variant by its inline font size. */
function createStyleSheet(fontScale: number): string {
  if (fontScale === 1) return '';
  const variants = Object.keys(typography) as TextVariant[];
  const rules = variants.map(variant => {
    const {fontSize, lineHeight} = typography[variant];
    const scale = Math.min(fontScale, getMaxFontScale(variant));
    return `[style*="font-size: ${fontSize}px"]${SCALABLE_SELECTOR} {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  return rules.join('\n');
}
