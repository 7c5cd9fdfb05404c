import {randomUUID} from 'node:crypto';
import type {UserClient} from '../../dev/support/userClient';
import {getMonth} from '../../src/domain/students/months';
import type {Dashboard} from '../../src/types/api.generated';

/** Adds students who take piano with `teacher` for 170.00 a month, from the current month. */
export async function addStudents(
  admin: UserClient,
  teacher: UserClient,
  names: string[],
): Promise<void> {
  const {today} = await admin.get<Dashboard>('/dashboard');
  const enrollment = {
    subject: 'Piano',
    teacher_id: teacher.user.id,
    fee_minor: 17_000,
    first_month: getMonth(today),
  };
  for (const name of names) {
    await admin.post('/students', {
      client_id: randomUUID(),
      name,
      enrollments: [enrollment],
    });
  }
}
