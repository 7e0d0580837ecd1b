import {Presets, SingleBar} from 'cli-progress';

import type {ReportProgress} from '../progress';

const UNPRINTABLE_CHARACTERS = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Writes `text` as one line. Escaping keeps outside text from controlling the terminal. */
export function writeLine(stream: NodeJS.WritableStream, text: string): void {
  const escapedText = text.replace(
    UNPRINTABLE_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  stream.write(`${escapedText}\n`);
}

interface ProgressBar {
  report: ReportProgress;
  clear: () => void;
}

/** The bar is drawn only when `stream` is a terminal. */
export function createProgressBar(stream: NodeJS.WritableStream): ProgressBar {
  const bar = new SingleBar(
    {stream, format: '{bar} {percentage}% {label}', clearOnComplete: true, linewrap: true},
    Presets.shades_classic,
  );
  return {
    report: (label, completed, total) => {
      if (!bar.isActive) bar.start(total, completed, {label});
      bar.setTotal(total);
      bar.update(completed, {label});
    },
    clear: () => bar.stop(),
  };
}
