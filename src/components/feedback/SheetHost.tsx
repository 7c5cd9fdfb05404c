import {createContext, useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(
  null,
);

/** Draws sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({children}: {children: ReactNode}) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <Portal.Host>
        <View
          style={styles.content}
          collapsable={false}
          aria-hidden={openSheetCount > 0}>
          {children}
        </View>
      </Portal.Host>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
