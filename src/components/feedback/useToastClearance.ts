import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext, useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Keeps toasts out of the window's lowest `height` points, until the returned function is called. */
export type ReserveClearance = (height: number) => () => void;

export const ToastClearanceContext = createContext<ReserveClearance | null>(
  null,
);

/**
 * Returns the `onLayout` of a view that toasts must stay above while `isActive`. `bottomOffset` is
 * its distance from the tab bar or, without one, from the bottom of the window.
 */
export function useToastClearance(isActive: boolean, bottomOffset = 0) {
  const reserveClearance = useContext(ToastClearanceContext);
  const tabBarHeight = useContext(TabBarLayoutContext)?.height ?? 0;
  const [viewHeight, setViewHeight] = useState(0);
  const clearance = tabBarHeight + bottomOffset + viewHeight;
  useEffect(
    () => (isActive ? reserveClearance?.(clearance) : undefined),
    [reserveClearance, isActive, clearance],
  );
  return (event: LayoutChangeEvent) =>
    setViewHeight(event.nativeEvent.layout.height);
}
