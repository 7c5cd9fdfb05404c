import {randomUUID} from 'node:crypto';
import {getRecurringValues} from '../../src/domain/recurring/recurringValues';
import type {
  CorrectTransactionRequest,
  CreateRecurringTransactionRequest,
  Transaction,
} from '../../src/types/api.generated';
import type {UserClient} from '../support/userClient';
import type {DemoTransaction} from './demoTransaction';

/** The monthly transactions whose latest occurrence is left due. */
const DUE_DESCRIPTIONS = ['Studio rent', 'Internet and phone', 'Cello lessons'];

const RECURRING_DESCRIPTIONS = [
  ...DUE_DESCRIPTIONS,
  'Piano and violin lessons',
  'Guitar and drum lessons',
  'Flute and voice lessons',
];

/** Removes the latest transaction of each of `DUE_DESCRIPTIONS` from `plan`, which is oldest first. */
export function omitDueOccurrences(plan: DemoTransaction[]): DemoTransaction[] {
  const dueTransactions = DUE_DESCRIPTIONS.map(dueDescription =>
    plan.filter(({description}) => description === dueDescription).at(-1),
  );
  return plan.filter(transaction => !dueTransactions.includes(transaction));
}

async function loadLatestTransaction(
  admin: UserClient,
  description: string,
): Promise<Transaction> {
  const matches = await admin.listTransactions({
    q: description,
    status: 'approved',
  });
  const transaction = matches.find(match => match.description === description);
  if (!transaction) {
    throw new Error(
      `No approved transaction is described as "${description}".`,
    );
  }
  return transaction;
}

/** Repeats the rent and the salaries, and corrects one transaction. */
export async function seedRoutine(admin: UserClient): Promise<void> {
  for (const description of RECURRING_DESCRIPTIONS) {
    const source = await loadLatestTransaction(admin, description);
    await admin.post('/recurring-transactions', {
      ...getRecurringValues(source),
      client_id: randomUUID(),
      frequency: 'monthly',
      start_date: source.date,
      source_transaction_id: source.id,
    } satisfies CreateRecurringTransactionRequest);
  }

  const original = await loadLatestTransaction(admin, 'Bow rehair, 3 bows');
  const {categories} = await admin.getSchoolData();
  await admin.post(`/transactions/${original.id}/correct`, {
    client_id: randomUUID(),
    expected_version: original.version,
    reason: 'The accountant files bow hair under Instruments.',
    category_id: categories.find(({name}) => name === 'Instruments')?.id,
  } satisfies CorrectTransactionRequest);
}
