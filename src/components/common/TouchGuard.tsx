import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {TOUCH_GUARD_DURATION_MS} from '../../styles/metrics';

export const TouchGuardDurationContext = createContext(TOUCH_GUARD_DURATION_MS);

type ResetKey = string | boolean | undefined;

/** Returns true for the guard's duration after mount, and after each change of `resetKey`. */
export function useTouchGuard(resetKey: ResetKey): boolean {
  const durationMs = useContext(TouchGuardDurationContext);
  const initialGuard = {resetKey, isActive: durationMs > 0};
  const [guard, setGuard] = useState(initialGuard);
  if (guard.resetKey !== resetKey) {
    setGuard(initialGuard);
  }

  useEffect(() => {
    if (!guard.isActive) {
      return undefined;
    }
    const timer = setTimeout(
      () => setGuard({...guard, isActive: false}),
      durationMs,
    );
    return () => clearTimeout(timer);
  }, [guard, durationMs]);

  return guard.isActive;
}

interface TouchGuardProps extends ViewProps {
  /** Identifies the content. A new value restarts the guard. */
  resetKey?: ResetKey;
}

/** Absorbs touches while its content is new, so that the second tap of a double tap does nothing. */
export function TouchGuard({resetKey, style, ...viewProps}: TouchGuardProps) {
  const isGuarded = useTouchGuard(resetKey);
  return (
    <View
      // A view that is flattened when the guard ends would remount its native children.
      collapsable={false}
      testID={isGuarded ? 'active-touch-guard' : undefined}
      {...viewProps}
      style={[style, isGuarded && styles.guarded]}
    />
  );
}

const styles = StyleSheet.create({guarded: {pointerEvents: 'box-only'}});
