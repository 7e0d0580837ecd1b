import type {TFunction} from 'i18next';

import type {TrayItem} from '@/atoms/compareTray';
import {formatTermLabel} from '@/format/dates';
import type {Services} from '@/services/Services';

import {type ComparisonRow, listFootnotes} from './comparisonRows';

const STAR = '★';

/** One block per kindergarten, with each best value starred. */
export function formatShareText(t: TFunction, items: TrayItem[], rows: ComparisonRow[]): string {
  const blocks = items.map((item, index) => {
    const lines = rows.flatMap(row => formatLines(row, item));
    return [`${index + 1}. ${item.name}`, ...lines].join('\n');
  });
  const footer = [
    items.length > 1 && `${STAR} ${t('compare.legend')}`,
    `※ ${t('compare.fromSearchCentre')}`,
    ...listFootnotes(rows),
    formatTermLabel(
      t,
      items.flatMap(item => item.terms),
    ),
  ];
  return [t('compare.shareTitle'), ...blocks, footer.filter(Boolean).join('\n')].join('\n\n');
}

/** Tries the messenger first, then offers the same text in the system share sheet. */
export async function shareText(
  {messenger, shareSheet}: Pick<Services, 'messenger' | 'shareSheet'>,
  text: string,
): Promise<void> {
  try {
    await messenger.send(text);
  } catch {
    await shareSheet.send(text);
  }
}

function formatLines({label, cells}: ComparisonRow, item: TrayItem): string[] {
  return cells
    .filter(cell => cell.item === item)
    .map(({text, isBest, note}) =>
      [`${label}:`, text, isBest && STAR, note && `(${note})`].filter(Boolean).join(' '),
    );
}
