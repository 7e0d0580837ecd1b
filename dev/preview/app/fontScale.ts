import {Dimensions} from 'react-native';

import {typography} from '@/theme/theme';

import {getDeviceState, subscribeToDeviceState} from '../deviceStore';

// The DOM does not record allowFontScaling or maxFontSizeMultiplier. The tab bar, which turns
// scaling off, is exempt; other text scales in full, also where a phone would cap it.
const SCALABLE_SELECTOR = ':not([role="tablist"] *)';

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
  const createRule = (property: string, sizePx: number): string =>
    `[style*="${property}: ${sizePx}px"]${SCALABLE_SELECTOR} {${property}: ${sizePx * fontScale}px !important}`;

  return Object.values(typography)
    .flatMap(({fontSize, lineHeight}) => [
      createRule('font-size', fontSize),
      createRule('line-height', lineHeight),
    ])
    .join('\n');
}
