import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {
  Post,
  ProviderName,
  SourceType,
} from '../../server/src/reviews/providers/ReviewProvider';
import {DAUM_FORMAT, type Fault, NAVER_FORMAT, type Reply} from './wireFormats';

const KEY = 'stand-in-key';
const FORMATS = {naver: NAVER_FORMAT, daum: DAUM_FORMAT};

export interface PortalRequest {
  provider: ProviderName;
  sourceType: SourceType;
  query: string;
}

const ENDPOINTS: Record<string, Omit<PortalRequest, 'query'>> = {
  '/search/v1/blog': {provider: 'naver', sourceType: 'blog'},
  '/search/v1/cafearticle': {provider: 'naver', sourceType: 'cafe'},
  '/v2/search/blog': {provider: 'daum', sourceType: 'blog'},
  '/v2/search/cafe': {provider: 'daum', sourceType: 'cafe'},
};

/** Returns the matching posts as plain text, or the fault to answer with. */
export type SearchHandler = (request: PortalRequest) => Post[] | Fault;

export interface PortalStandIn {
  /** Settings for `createReviewProviders` that enable each provider against this stand-in. */
  environments: Record<ProviderName, NodeJS.ProcessEnv>;
  close: () => Promise<void>;
}

/** Serves the Naver and Daum search APIs on an ephemeral loopback port. */
export async function startPortalStandIn(handleSearch: SearchHandler): Promise<PortalStandIn> {
  const server = createServer((request, response) => {
    const [status, body] = buildReply(request, handleSearch);
    response.writeHead(status, {'content-type': 'application/json'}).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    environments: {
      naver: {NAVER_API_URL: baseUrl, NAVER_API_KEY_ID: KEY, NAVER_API_KEY: KEY},
      daum: {DAUM_API_URL: baseUrl, DAUM_API_KEY: KEY},
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function buildReply(request: IncomingMessage, handleSearch: SearchHandler): Reply {
  const {pathname, searchParams} = new URL(request.url ?? '/', 'http://127.0.0.1');
  const endpoint = ENDPOINTS[pathname];
  if (!endpoint) return [404, {error: {errorCode: '300', message: 'Not Found Exception'}}];

  const format = FORMATS[endpoint.provider];
  if (!format.hasKey(request.headers, KEY)) return format.faults.unauthorized;
  const parameters = format.parametersSchema.safeParse(Object.fromEntries(searchParams));
  if (!parameters.success) return format.faults.invalid_request;

  const result = handleSearch({...endpoint, query: parameters.data.query});
  if (typeof result === 'string') return format.faults[result];
  return [200, format.buildBody(result.slice(0, parameters.data.pageSize), parameters.data.query)];
}
