import {formatCalendarDate} from '../../src/domain/dates';
import type {
  CreateTransactionRequest,
  TransactionDetail,
} from '../../src/types/api.generated';
import type {NewUser} from '../support/serverProcess';
import {
  buildTransactionRequest,
  UserClient,
  type FilePayload,
} from '../support/userClient';
import {seedBalances} from './balances';
import type {DemoTransaction} from './demoTransaction';
import {planTransactions} from './planTransactions';
import {drawInvoicePdf, drawReceiptPhoto} from './receipts';
import {seedRoutine} from './seedRoutine';
import {seedStudents} from './students';
import {
  DEMO_USERS,
  INVITED_USER,
  SCHOOL_NAME,
  type DemoUserName,
} from './users';

type DemoClients = Record<DemoUserName, UserClient>;
type UserCreator = (user: NewUser) => Promise<unknown>;

async function createDemoUsers(
  serverUrl: string,
  createUser: UserCreator,
): Promise<DemoClients> {
  const clients = new Map<string, UserClient>();
  for (const [name, user] of Object.entries(DEMO_USERS)) {
    await createUser(user);
    clients.set(name, await UserClient.signIn(serverUrl, user));
  }
  return Object.fromEntries(clients) as DemoClients;
}

function drawAttachment(transaction: DemoTransaction): FilePayload | null {
  const {receiptVendor, invoiceVendor, description, amountMinor, date} =
    transaction;
  const content = {item: description, amountMinor, date};
  if (receiptVendor) {
    return drawReceiptPhoto({...content, vendor: receiptVendor});
  }
  if (invoiceVendor) {
    return drawInvoicePdf({...content, vendor: invoiceVendor});
  }
  return null;
}

/** As in the app, a transaction with an attachment starts as a draft. */
async function createWithAttachment(
  creator: UserClient,
  request: CreateTransactionRequest,
  attachment: FilePayload | null,
): Promise<TransactionDetail> {
  if (attachment === null) {
    return creator.post('/transactions', request);
  }
  const draft = await creator.post<TransactionDetail>('/transactions', {
    ...request,
    is_draft: true,
  });
  await creator.uploadAttachment(draft.id, attachment);
  return request.is_draft ? draft : creator.submitTransaction(draft.id);
}

async function applyOutcome(
  clients: DemoClients,
  transaction: DemoTransaction,
  {id, status}: TransactionDetail,
): Promise<void> {
  const {outcome, note} = transaction;
  const creator = clients[transaction.creator];
  const reviewer = clients.elena;
  const isResubmitted = outcome === 'resubmitted';

  if (
    status === 'pending' &&
    (outcome === 'approved' || outcome === 'deleted')
  ) {
    await reviewer.approveTransaction(
      id,
      outcome === 'approved' ? note : undefined,
    );
  }
  if (outcome === 'deleted') {
    await reviewer.delete(`/transactions/${id}`, {reason: note});
  }
  if (outcome === 'rejected' || isResubmitted) {
    await reviewer.rejectTransaction(id, note);
  }
  const attachment = isResubmitted ? drawAttachment(transaction) : null;
  if (attachment) {
    await creator.uploadAttachment(id, attachment);
    await creator.submitTransaction(id);
  }
}

/** Fills an empty server with the demo school, in this machine's time zone. */
export async function seedDemoSchool(
  serverUrl: string,
  createUser: UserCreator,
): Promise<void> {
  const clients = await createDemoUsers(serverUrl, createUser);
  const admin = clients.elena;
  await admin.updateSettings({
    school_name: SCHOOL_NAME,
    shows_getting_started: false,
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const today = new Date();
  const studentIds = await seedStudents(clients, formatCalendarDate(today));
  const schoolData = await admin.getSchoolData();
  // Creations run in order, which fixes the numbers. Each overlaps the previous review.
  let previousReview = Promise.resolve();
  for (const transaction of planTransactions(today)) {
    const request = buildTransactionRequest(schoolData, {
      date: transaction.date,
      category: transaction.category,
      description: transaction.description,
      amount_minor: transaction.amountMinor,
      paymentMethod: transaction.paymentMethod,
      is_draft: transaction.outcome === 'draft',
      allocations: transaction.studentKeys?.map((key, _index, {length}) => ({
        student_id: studentIds.get(key) ?? key,
        amount_minor: transaction.amountMinor / length,
      })),
    });
    const attachment =
      transaction.outcome === 'resubmitted'
        ? null
        : drawAttachment(transaction);
    const [created] = await Promise.all([
      createWithAttachment(clients[transaction.creator], request, attachment),
      previousReview,
    ]);
    previousReview = applyOutcome(clients, transaction, created);
  }
  await previousReview;

  await seedRoutine(admin);
  await seedBalances(admin, clients.tom, formatCalendarDate(today));
  await admin.post('/users', INVITED_USER);
  await admin.patch(`/users/${clients.dan.user.id}`, {active: false});
  await clients.nora.post('/deletion-requests');
}
