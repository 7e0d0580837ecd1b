const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|bench|server)\/|node_modules\/react-native-web\//;

/** Returns the paths, relative to the repository root, that a release bundle must not contain. */
export function findForbiddenSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath));
}
