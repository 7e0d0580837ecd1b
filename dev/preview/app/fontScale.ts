import {Dimensions} from 'react-native';

import {getMaxFontScale, MAX_PINNED_FONT_SCALE, type TextVariant, typography} from '@/theme/theme';

import {getDeviceState, subscribeToDeviceState} from '../deviceStore';

// The DOM does not record allowFontScaling or maxFontSizeMultiplier, so these selectors name the
// text that sets them.
const SCALABLE_SELECTOR = ':not(a[role="tab"] *)';
const PINNED_SELECTOR = `${SCALABLE_SELECTOR}:is([data-testid="map-marker"] *, [data-testid="column-headers"] *)`;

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

function createStyleSheet(fontScale: number): string {
  if (fontScale === 1) return '';
  const variants = Object.keys(typography) as TextVariant[];
  const rules = variants.flatMap(variant => [
    createRule(SCALABLE_SELECTOR, variant, Math.min(fontScale, getMaxFontScale(variant))),
    createRule(PINNED_SELECTOR, variant, Math.min(fontScale, MAX_PINNED_FONT_SCALE)),
  ]);
  return rules.join('\n');
}

/** Selects a text variant by its inline font size. */
function createRule(selector: string, variant: TextVariant, scale: number): string {
  const {fontSize, lineHeight} = typography[variant];
  return `[style*="font-size: ${fontSize}px"]${selector} {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}
