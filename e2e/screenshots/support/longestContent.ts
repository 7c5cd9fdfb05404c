import {DEMO_USERS} from '../../../dev/demo/users';
import type {TemporaryServer} from '../../../dev/support/temporaryServer';
import {UserClient} from '../../../dev/support/userClient';
import {MAX_AMOUNT_MINOR} from '../../../src/domain/money';

export const LONGEST_CATEGORY = 'Workshops, masterclasses and summer camp';

/** Adds an approved and a pending transaction of each type, with the longest texts and the largest amount. */
export async function addLongestContent(
  server: TemporaryServer,
): Promise<UserClient> {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const staff = await server.addUser('Maximiliana Wolfeschlegel-Bergerdorff');
  await admin.post('/categories', {name: LONGEST_CATEGORY, type: 'expense'});
  for (const creator of [admin, staff]) {
    for (const category of ['Events', LONGEST_CATEGORY]) {
      await creator.createTransaction({
        category,
        amount_minor: MAX_AMOUNT_MINOR,
        description:
          'Concert grand piano for the main hall, with delivery, tuning and a cover',
      });
    }
  }
  return admin;
}
