import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {buildReleaseBundle, PLATFORMS} from '../../test/phone/releaseBundle';
import {findBundledPackages} from './bundledPackages';

const OUTPUT_PATH = 'src/assets/licences.json';
const FONT_LICENCE_PATH = 'src/assets/fonts/OFL.txt';

interface PackageLicence {
  name: string;
  licence: string;
  text: string;
}

async function listBundledSourcePaths(): Promise<string[]> {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'naranhi-licences-'));
  try {
    const sourcePaths = [];
    for (const platform of PLATFORMS) {
      sourcePaths.push(...(await buildReleaseBundle(platform, outputDirectory)).sourcePaths);
    }
    return sourcePaths;
  } finally {
    await fs.rm(outputDirectory, {recursive: true});
  }
}

async function readPackageLicence(name: string, directory: string): Promise<PackageLicence> {
  const manifest = JSON.parse(await fs.readFile(path.join(directory, 'package.json'), 'utf8'));
  const licenceFile = (await fs.readdir(directory)).find(file => /^licen[cs]e/i.test(file));
  const text = licenceFile
    ? await fs.readFile(path.join(directory, licenceFile), 'utf8')
    : `${manifest.license} licence. Source: ${manifest.repository.url ?? manifest.repository}`;
  return {name, licence: manifest.license, text: unwrapParagraphs(text)};
}

/** Removes the line breaks inside paragraphs, so that the text reflows at a phone's width. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const packages = findBundledPackages(await listBundledSourcePaths());
const licences = await Promise.all(
  [...packages].map(([name, directory]) => readPackageLicence(name, directory)),
);
licences.push({
  name: 'Pretendard',
  licence: 'OFL-1.1',
  text: unwrapParagraphs(await fs.readFile(FONT_LICENCE_PATH, 'utf8')),
});
licences.sort((left, right) => left.name.localeCompare(right.name, 'en'));
await fs.writeFile(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
