import type {ReactElement} from 'react';

import {typography} from '@/theme/theme';

import {useDeviceState} from '../deviceStore';

// The tab bar turns font scaling off, which react-native-web does not record in the DOM.
const SCALABLE_SELECTOR = ':not([role="tablist"] *)';

/** Stands in for the system's text size, which react-native-web lacks, by scaling each variant. */
export function FontScaleStyle(): ReactElement | null {
  const {fontScale} = useDeviceState();
  if (fontScale === 1) return null;

  const rules = Object.values(typography).flatMap(({fontSize, lineHeight}) => [
    createScaleRule('font-size', fontSize, fontScale),
    createScaleRule('line-height', lineHeight, fontScale),
  ]);
  return <style>{rules.join('\n')}</style>;
}

function createScaleRule(property: string, sizePx: number, fontScale: number): string {
  const selector = `[style*="${property}: ${sizePx}px"]${SCALABLE_SELECTOR}`;
  return `${selector} {${property}: ${sizePx * fontScale}px !important}`;
}
