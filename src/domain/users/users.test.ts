import {getInitials, getUserStatus} from './users';

test.each([
  ['Elena Rossi', 'ER'],
  ['  ana maría  de la cruz ', 'AC'],
  ['Björk', 'B'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

describe('getUserStatus', () => {
  test.each([
    ['accepted', 'admin'],
    ['queued', 'invited'],
    ['sent', 'invited'],
    ['expired', 'invitation_expired'],
  ] as const)(
    'an active admin whose invitation is %s is %s',
    (state, expectedStatus) => {
      expect(
        getUserStatus({role: 'admin', active: true, invitation_state: state}),
      ).toBe(expectedStatus);
    },
  );

  test('deactivation takes precedence over an open invitation', () => {
    expect(
      getUserStatus({role: 'staff', active: false, invitation_state: 'sent'}),
    ).toBe('inactive');
  });
});
