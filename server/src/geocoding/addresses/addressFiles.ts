import {on} from 'node:events';
import {createReadStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {promisify} from 'node:util';

import yauzl, {type Entry, type Options, type ZipFile} from 'yauzl';

import {OperatorError} from '../../operatorError';
import {decodeText} from '../../tabular/readTables';

const ADDRESS_FILE_NAME = /^(entrc_|match_jibun_).*\.txt$/i;
const ZIP_FILE_NAME = /^[^.].*\.zip$/i;
const MAX_LINE_BYTES = 10_000;

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

export interface AddressFile {
  name: string;
  sizeBytes: number;
  stream: Readable;
}

/** Yields the address files of a directory, a zip archive or one file. Read each before the next. */
export async function* openAddressFiles(inputPath: string): AsyncGenerator<AddressFile> {
  const stats = await fs.stat(inputPath);
  const name = path.basename(inputPath);
  if (stats.isDirectory()) {
    for (const entry of (await fs.readdir(inputPath, {recursive: true})).sort()) {
      const isInput = [ADDRESS_FILE_NAME, ZIP_FILE_NAME].some(pattern =>
        pattern.test(path.basename(entry)),
      );
      if (isInput) yield* openAddressFiles(path.join(inputPath, entry));
    }
  } else if (ZIP_FILE_NAME.test(name)) {
    yield* openZipEntries(inputPath);
  } else if (/\.7z$/i.test(name)) {
    throw new OperatorError(`${name} is a 7-Zip archive. Extract it and import the directory.`);
  } else {
    yield {name, sizeBytes: stats.size, stream: createReadStream(inputPath)};
  }
}

/** Yields the whole lines of each chunk of `file`, with the number of bytes read so far. */
export async function* readLineChunks(
  file: AddressFile,
): AsyncGenerator<{lines: string[]; bytesRead: number}> {
  let bytesRead = 0;
  let partialLine = Buffer.alloc(0);
  try {
    for await (const chunk of file.stream as AsyncIterable<Buffer>) {
      bytesRead += chunk.length;
      const bytes = Buffer.concat([partialLine, chunk]);
      const endIndex = bytes.lastIndexOf('\n');
      partialLine = bytes.subarray(endIndex + 1);
      if (partialLine.length > MAX_LINE_BYTES)
        throw new Error(`a line exceeds ${MAX_LINE_BYTES} bytes`);
      if (endIndex >= 0)
        yield {lines: decodeText(bytes.subarray(0, endIndex)).split('\n'), bytesRead};
    }
    yield {lines: [decodeText(partialLine)], bytesRead};
  } catch (error) {
    throw createReadError(file.name, error);
  }
}

async function* openZipEntries(zipPath: string): AsyncGenerator<AddressFile> {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await openZipFile(zipPath, {autoClose: false});
    const openEntry = promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile));
    for await (const [entry] of on(zipFile, 'entry', {close: ['end']}) as AsyncIterable<[Entry]>) {
      const name = path.basename(entry.fileName);
      if (!ADDRESS_FILE_NAME.test(name)) continue;
      yield {name, sizeBytes: entry.uncompressedSize, stream: await openEntry(entry)};
    }
  } catch (error) {
    throw createReadError(zipPath, error);
  } finally {
    zipFile?.close();
  }
}

function createReadError(fileName: string, cause: unknown): OperatorError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new OperatorError(`Cannot read ${fileName}: ${reason}`, {cause});
}
