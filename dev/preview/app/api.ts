import type {Api} from '@/services/api/Api';
import {createHttpApi} from '@/services/api/httpApi';

import {getDeviceState} from '../deviceStore';

/** The app's own HTTP client. Each call goes to the server that is selected at that moment. */
export const api = new Proxy({} as Api, {
  get: (_target, methodName: keyof Api) => createHttpApi(getBaseUrl())[methodName],
});

function getBaseUrl(): string {
  const {server, responseDelayMs} = getDeviceState();
  const serverPath = server === 'real' ? '/api' : `/stand-in/${server}`;
  return responseDelayMs > 0 ? `/delay/${responseDelayMs}${serverPath}` : serverPath;
}
