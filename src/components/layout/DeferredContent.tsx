import {useDeferredValue, type ReactNode} from 'react';

/** Mounts `children` in a second render, so that a screen's header and transition start sooner. */
export function DeferredContent({children}: {children: ReactNode}) {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
