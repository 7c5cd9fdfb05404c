// Adding a migration raises the version of its stored format (docs/offline.md).
import type {MigrationManifest} from 'redux-persist';
import type {Migration} from './storedValue';

export const OUTBOX_MIGRATIONS: Migration[] = [];

export const OPEN_FORM_MIGRATIONS: Migration[] = [];

/** Keyed by the version that each migration produces, starting at 2. */
export const CACHE_MIGRATIONS: MigrationManifest = {};
