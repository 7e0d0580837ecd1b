import path from 'node:path';

/** Resolves a path inside the directory of official files that REAL_DATA_DIR names. */
export function getRealDataPath(relativePath: string): string {
  const directory = process.env.REAL_DATA_DIR;
  if (!directory)
    throw new Error('REAL_DATA_DIR is not set. Set it to the directory of official files.');
  return path.resolve(directory, relativePath);
}
