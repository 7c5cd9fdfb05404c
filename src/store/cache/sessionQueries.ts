import {isRolePermitted, OFFLINE_QUERIES} from '../offlineQueries';
import type {AppThunk} from '../rootReducer';
import {profileApi} from '../settings/profileApi';

const {getProfile} = profileApi.endpoints;

const SESSION_ENDPOINT_NAMES = [
  getProfile.name,
  ...Object.values(OFFLINE_QUERIES).map(query => query.endpointName),
];

/** Keeps the profile and the offline cache current on every screen, until `resetApiState`. */
export function subscribeToSessionQueries(): AppThunk<void> {
  return (dispatch, getState) => {
    const {user} = getState().session;
    if (user === null) {
      return;
    }
    for (const {role, subscribe} of Object.values(OFFLINE_QUERIES)) {
      if (isRolePermitted(role, user)) {
        dispatch(subscribe());
      }
    }
    // Every response with an access token contains the user, so the first request is redundant.
    dispatch(
      profileApi.util.upsertQueryEntries([
        {endpointName: 'getProfile', arg: undefined, value: user},
      ]),
    );
    void dispatch(getProfile.initiate());
  };
}

interface CachedQuery {
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
}

/** A list of several pages costs a request for each, so it waits for its screen like any other query. */
export function isRefetchedWhileHidden({
  endpointName = '',
  originalArgs,
  data,
}: CachedQuery): boolean {
  const {pages = []} = (data ?? {}) as {pages?: unknown[]};
  const isUnfiltered = Object.keys(originalArgs ?? {}).length === 0;
  return (
    SESSION_ENDPOINT_NAMES.includes(endpointName) &&
    isUnfiltered &&
    pages.length <= 1
  );
}
