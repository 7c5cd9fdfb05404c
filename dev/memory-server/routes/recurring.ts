import {defineAdminRoute} from '../route';

/** This server stores no recurring transactions, but an admin's launch requests the due ones. */
export const recurringRoutes = [defineAdminRoute('GET /occurrences', () => [])];
