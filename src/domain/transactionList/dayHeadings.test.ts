import {createTestServer} from '../../../dev/testing/createTestServer';
import {toTransactionView} from '../transactions/transactionView';
import {insertDayHeadings} from './dayHeadings';

test('each date gets one heading, also when a redated row is out of order', () => {
  const server = createTestServer();
  const transactions = [
    {date: '2025-03-02', description: 'First'},
    {date: '2025-03-01', description: 'Redated'},
    {date: '2025-03-02', description: 'Second'},
  ].map(fields =>
    toTransactionView(server.addTransaction(server.staff, fields)),
  );

  const labels = insertDayHeadings(transactions).map(item =>
    item.kind === 'heading' ? item.date : item.transaction.description,
  );

  expect(labels).toEqual([
    '2025-03-02',
    'First',
    'Second',
    '2025-03-01',
    'Redated',
  ]);
});
