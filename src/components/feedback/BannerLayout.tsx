import {useMemo, type ReactElement, type ReactNode} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

interface BannerLayoutProps {
  banner: ReactElement | null;
  children: ReactNode;
}

/** A banner covers the status bar's area, so the screens below it get no top inset. */
export function BannerLayout({banner, children}: BannerLayoutProps) {
  const insets = useSafeAreaInsets();
  const hasBanner = banner !== null;
  const contentInsets = useMemo(
    () => (hasBanner ? {...insets, top: 0} : insets),
    [hasBanner, insets],
  );
  return (
    <>
      {banner}
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </>
  );
}
