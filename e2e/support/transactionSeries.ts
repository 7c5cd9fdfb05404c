import {
  buildTransactionRequest,
  type UserClient,
} from '../../dev/support/userClient';

/** Creates "Fee 1" to "Fee `count`" in that order: income of 10.00 each, dated today. */
export async function createFeeSeries(
  creator: UserClient,
  count: number,
): Promise<void> {
  const schoolData = await creator.getSchoolData();
  for (let number = 1; number <= count; number++) {
    await creator.post(
      '/transactions',
      buildTransactionRequest(schoolData, {
        category: 'Student Fee',
        amount_minor: 1000,
        description: `Fee ${number}`,
      }),
    );
  }
}
