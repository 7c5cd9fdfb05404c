import {randomUUID} from 'node:crypto';
import type {
  CreateTransferRequest,
  MoneyAccount,
  Transfer,
} from '../../src/types/api.generated';
import type {ApiClient} from './apiClient';

export async function loadAccount(
  admin: ApiClient,
  name: string,
): Promise<MoneyAccount> {
  const accounts = await admin.get<MoneyAccount[]>('/money-accounts');
  const account = accounts.find(candidate => candidate.name === name);
  if (account === undefined) {
    throw new Error(`No money account is named "${name}".`);
  }
  return account;
}

export function createTransfer(
  admin: ApiClient,
  fields: Omit<CreateTransferRequest, 'client_id'>,
): Promise<Transfer> {
  return admin.post('/transfers', {client_id: randomUUID(), ...fields});
}
