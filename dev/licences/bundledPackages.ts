/** Maps the name of each package that has a file among `sourcePaths` to its directory. */
export function findBundledPackages(sourcePaths: string[]): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  for (const sourcePath of sourcePaths) {
    const [directory, name] = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath) ?? [];
    if (directory && name) directoriesByName.set(name, directory);
  }
  return directoriesByName;
}
