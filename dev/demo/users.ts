import type {InviteUserRequest, Role} from '../../src/types/api.generated';
import type {NewUser} from '../support/serverProcess';

export const SCHOOL_NAME = 'Riverside Music School';

const TEST_PASSWORD = 'riverside-demo';

/** The email address is the first name at riverside.example. */
export function buildTestUser(displayName: string, role: Role): NewUser {
  const localPart = displayName.toLowerCase().replace(/ .*|[^a-z0-9]/g, '');
  return {
    display_name: displayName,
    email: `${localPart}@riverside.example`,
    role,
    password: TEST_PASSWORD,
  };
}

export const DEMO_USERS = {
  elena: buildTestUser('Elena Rossi', 'admin'),
  marcus: buildTestUser('Marcus Bell', 'admin'),
  priya: buildTestUser('Priya Nair', 'staff'),
  sam: buildTestUser('Sam Weiss', 'staff'),
  tom: buildTestUser('Tom Okafor', 'staff'),
  /** This user has no transactions. */
  lucas: buildTestUser('Lucas Moreau', 'staff'),
  /** This user has an open deletion request. */
  nora: buildTestUser('Nora Lindqvist', 'staff'),
  /** This user is deactivated. */
  dan: buildTestUser('Dan Holt', 'staff'),
};

export type DemoUserName = keyof typeof DEMO_USERS;

export const INVITED_USER: InviteUserRequest = {
  display_name: 'Yuki Mori',
  email: 'yuki@riverside.example',
  role: 'staff',
};

export const TEST_LOGINS_TEXT = `  Test logins, each with the password ${TEST_PASSWORD}
    ${DEMO_USERS.elena.email}   admin
    ${DEMO_USERS.marcus.email}  admin
    ${DEMO_USERS.priya.email}   teacher
    ${DEMO_USERS.tom.email}     teacher
    ${DEMO_USERS.lucas.email}   teacher with no entries
`;
