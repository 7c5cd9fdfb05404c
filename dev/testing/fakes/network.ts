import type {ErrorCode} from '../../../src/types/api.generated';
import type {MemoryServer} from '../../memory-server/createMemoryServer';
import {
  ApiError,
  createErrorResponse,
  type ApiRequest,
  type ApiResponse,
} from '../../memory-server/http';
import {compilePattern} from '../../memory-server/route';

/** Only with `lose_response` does the request reach the server. */
export type NetworkFault =
  'lose_request' | 'lose_response' | 'captive_portal' | {errorCode: ErrorCode};

interface HeldResponse {
  /** Resolves once the server has handled the request. */
  handled: Promise<void>;
  release: () => void;
}

/** A `signature` such as `POST /transactions/{id}/submit` selects requests. Without one, any request matches. */
export interface FakeNetwork {
  /** Every request that the app attempted, in order. */
  requests: ApiRequest[];
  listRequests(signature: string): ApiRequest[];
  failNextRequest(fault: NetworkFault, signature?: string): void;
  /** Consulted for each request that `failNextRequest` does not select. */
  selectFault: (request: ApiRequest) => NetworkFault | undefined;
  holdNextResponse(signature?: string): HeldResponse;
  /** Resolves with null if the request or its response is lost. */
  sendRequest(request: ApiRequest): Promise<ApiResponse | null>;
}

const CAPTIVE_PORTAL_RESPONSE: ApiResponse = {
  status: 200,
  headers: {'content-type': 'text/html'},
  body: '<!doctype html><title>Sign in to Wi-Fi</title>',
};

function matchesSignature({method, path}: ApiRequest, signature?: string) {
  return !signature || compilePattern(signature).test(`${method} ${path}`);
}

function takeMatchingRule<Rule extends {signature?: string}>(
  rules: Rule[],
  request: ApiRequest,
): Rule | undefined {
  const index = rules.findIndex(rule =>
    matchesSignature(request, rule.signature),
  );
  return index === -1 ? undefined : rules.splice(index, 1)[0];
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}

export function parseRequestUrl(
  url: string,
): Pick<ApiRequest, 'path' | 'query'> {
  const {pathname, searchParams} = new URL(url);
  return {path: pathname, query: Object.fromEntries(searchParams)};
}

export function createFakeNetwork(
  server: MemoryServer,
  isOnline: () => boolean,
): FakeNetwork {
  const faultRules: {signature?: string; fault: NetworkFault}[] = [];
  const holdRules: {signature?: string; waitForRelease(): Promise<void>}[] = [];

  function getResponse(request: ApiRequest): ApiResponse | null {
    const fault =
      takeMatchingRule(faultRules, request)?.fault ??
      network.selectFault(request);
    switch (fault) {
      case undefined:
        return server.handleRequest(request);
      case 'lose_request':
        return null;
      case 'lose_response':
        server.handleRequest(request);
        return null;
      case 'captive_portal':
        return CAPTIVE_PORTAL_RESPONSE;
      default:
        return createErrorResponse(new ApiError(fault.errorCode));
    }
  }

  const network: FakeNetwork = {
    requests: [],
    listRequests: signature =>
      network.requests.filter(request => matchesSignature(request, signature)),
    failNextRequest(fault, signature) {
      faultRules.push({fault, signature});
    },
    selectFault: () => undefined,
    holdNextResponse(signature) {
      const handled = createDeferred();
      const released = createDeferred();
      holdRules.push({
        signature,
        waitForRelease() {
          handled.resolve();
          return released.promise;
        },
      });
      return {handled: handled.promise, release: released.resolve};
    },
    async sendRequest(request) {
      network.requests.push(request);
      if (!isOnline()) {
        return null;
      }
      const response = getResponse(request);
      await takeMatchingRule(holdRules, request)?.waitForRelease();
      return response;
    },
  };
  return network;
}
