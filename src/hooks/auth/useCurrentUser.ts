import {useState} from 'react';
import type {User} from '../../types/api.generated';
import {useAppSelector} from '../useAppStore';

/** For signed-in screens. */
export function useCurrentUser(): User {
  const sessionUser = useAppSelector(state => state.session.user);
  // After a sign-out, a screen stays mounted during its closing transition.
  const [userAtMount] = useState(sessionUser);
  const user = sessionUser ?? userAtMount;
  if (user === null) {
    throw new Error('useCurrentUser must be called in a signed-in screen');
  }
  return user;
}
