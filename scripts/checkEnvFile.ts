// Gradle and Xcode run this before each build: checkEnvFile.ts debug|release
// react-native-config itself builds successfully from a missing or incomplete file.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

const APP_VARIABLES = ['API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];

function findEnvFileError(envFile: string, isRelease: boolean): string | null {
  if (!existsSync(envFile)) return `${envFile} does not exist. Copy .env.example to ${envFile}.`;
  const variables: NodeJS.Dict<string> = {...parseEnv(readFileSync(envFile, 'utf8'))};

  const unknownNames = Object.keys(variables).filter(name => !APP_VARIABLES.includes(name));
  if (unknownNames.length > 0) {
    return `Remove ${unknownNames.join(', ')} from ${envFile}. Every value is compiled into the app.`;
  }

  const apiUrl = variables.API_URL ?? '';
  const prefixes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!URL.canParse(apiUrl) || !prefixes.some(prefix => apiUrl.startsWith(prefix))) {
    return `API_URL in ${envFile} must be a URL that starts with ${prefixes.join(' or ')}, but is "${apiUrl}".`;
  }
  return null;
}

const isRelease = process.argv[2]?.toLowerCase() !== 'debug';
const error = findEnvFileError(process.env.ENVFILE || '.env', isRelease);
if (error) {
  // Xcode shows a line with this prefix as a build error.
  console.error(`error: ${error}`);
  process.exitCode = 1;
}
