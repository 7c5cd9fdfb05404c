import {defineAdminRoute} from '../route';

/** Only the real server reads files, so nothing is ever imported. */
export const importRoutes = [defineAdminRoute('GET /imports', () => [])];
