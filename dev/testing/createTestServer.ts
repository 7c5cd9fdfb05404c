import {v4 as generateUuid} from 'uuid';
import type {
  CreateTransactionRequest,
  Role,
  TransactionDetail,
  User,
} from '../../src/types/api.generated';
import {getToday} from '../memory-server/clock';
import {createMemoryServer} from '../memory-server/createMemoryServer';
import {startSession} from '../memory-server/sessions';
import {buildDetail} from '../memory-server/transactions';

export const TEST_PASSWORD = 'correct horse battery';

export type TestServer = ReturnType<typeof createTestServer>;

function findIdByName(rows: {id: string; name: string}[], name: string) {
  const row = rows.find(candidate => candidate.name === name);
  if (!row) {
    throw new Error(`No category or payment method is named "${name}"`);
  }
  return row.id;
}

/** The in-memory server with one admin, one staff member and shortcuts for arranging and asserting. */
export function createTestServer() {
  const server = createMemoryServer();
  const {state} = server;

  function addTestUser(displayName: string, role: Role): User {
    return server.addUser({
      display_name: displayName,
      email: `${displayName.toLowerCase().replaceAll(' ', '.')}@school.test`,
      role,
      password: TEST_PASSWORD,
    });
  }

  /** Sends a request from another device of `user`. Bytes are uploaded as a file. Throws on an error status. */
  function requestAs(
    user: User,
    method: string,
    path: string,
    body?: object,
  ): unknown {
    const response = server.handleRequest({
      method,
      path,
      query: {},
      authorization: `Bearer ${startSession(state, user.id, false).access_token}`,
      ...(body instanceof Uint8Array
        ? {file: Uint8Array.from(body)}
        : {json: JSON.stringify(body)}),
    });
    if (response.status >= 400) {
      throw new Error(`${method} ${path} returned ${String(response.body)}`);
    }
    return typeof response.body === 'string'
      ? JSON.parse(response.body)
      : response.body;
  }

  const getCategoryId = (name: string) => findIdByName(state.categories, name);
  const getPaymentMethodId = (name: string) =>
    findIdByName(state.paymentMethods, name);

  /** Defaults to today's expense of 45.50 under Rent, paid in cash. */
  function addTransaction(
    creator: User,
    overrides: Partial<CreateTransactionRequest> = {},
  ) {
    const type = overrides.type ?? 'expense';
    const body: CreateTransactionRequest = {
      client_id: generateUuid(),
      type,
      amount_minor: 4550,
      currency: state.settings.currency,
      date: getToday(state),
      category_id: getCategoryId(type === 'expense' ? 'Rent' : 'Student Fee'),
      payment_method_id: getPaymentMethodId('Cash'),
      ...overrides,
    };
    return requestAs(
      creator,
      'POST',
      '/transactions',
      body,
    ) as TransactionDetail;
  }

  const admin = addTestUser('Ada Admin', 'admin');
  const staff = addTestUser('Sam Staff', 'staff');

  function eraseUser({id}: User) {
    requestAs(admin, 'PATCH', `/users/${id}`, {active: false});
    requestAs(admin, 'DELETE', `/users/${id}`);
  }

  return {
    ...server,
    admin,
    staff,
    addTestUser,
    addTransaction,
    eraseUser,
    requestAs,
    getCategoryId,
    getPaymentMethodId,
    getToday: () => getToday(state),
    /** Every transaction in creation order, deleted ones included. */
    listTransactions: () =>
      state.transactions.map(row => buildDetail({state, user: admin}, row)),
    expireAccessTokens: () => state.accessTokens.clear(),
  };
}
