export const settings = {signOut: 'Sign out'};
