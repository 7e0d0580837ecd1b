import {existsSync} from 'node:fs';
import path from 'node:path';

import {OperatorError} from '../server/src/operatorError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (executablePath) return executablePath;
  throw new OperatorError(
    'Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH to its executable.',
  );
}
