import isEqual from 'fast-deep-equal';
import {createLocalFailure, type ApiFailure} from '../domain/failure';
import type {ApiRequest} from './apiRequest';

function getClientId(request: ApiRequest): string | undefined {
  const {url, data} = request;
  // The outbox repeats a create unchanged, and sends later edits as an update.
  return url !== '/transactions' && data && 'client_id' in data
    ? data.client_id
    : undefined;
}

/**
 * The server answers a repeated `client_id` with 200 and ignores the body. This detects such a
 * replay if the body has changed since an attempt whose response was lost.
 */
export class ReplayDetector {
  /** By `client_id`. */
  private readonly unconfirmedBodies = new Map<string, unknown[]>();

  /** Records a request that failed, but that the server may have committed. */
  recordUnconfirmedRequest(request: ApiRequest): void {
    const clientId = getClientId(request);
    if (clientId) {
      const bodies = this.unconfirmedBodies.get(clientId) ?? [];
      this.unconfirmedBodies.set(clientId, [...bodies, request.data]);
    }
  }

  /** Returns null if the 2xx `status` proves that the body of `request` is the stored one. */
  findFailure(request: ApiRequest, status: number): ApiFailure | null {
    const bodies = this.unconfirmedBodies.get(getClientId(request) ?? '') ?? [];
    const isCurrentBody = (body: unknown) => isEqual(body, request.data);
    if (status === 201 || bodies.every(isCurrentBody)) {
      return null;
    }
    // `/fee-changes` also answers the first use of a `client_id` with 200.
    const isAmbiguous =
      request.url === '/fee-changes' || bodies.some(isCurrentBody);
    return createLocalFailure(
      isAmbiguous ? 'saved_values_unknown' : 'earlier_values_saved',
    );
  }
}
