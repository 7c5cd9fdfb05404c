import {createContext, useCallback, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Portal} from 'react-native-paper';
import {TouchGuard} from '../common/TouchGuard';

/** Registers an open sheet and returns the function that unregisters it. */
type RegisterSheet = (sheetId: string) => () => void;

export const RegisterSheetContext = createContext<RegisterSheet | null>(null);
export const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Renders sheets above `children`, which is hidden from screen readers while one is open. */
export function SheetHost({children}: {children: ReactNode}) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback<RegisterSheet>(sheetId => {
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={openSheetIds.at(-1)}>
        <Portal.Host>
          <TouchGuard
            resetKey={openSheetIds.at(-1)}
            style={styles.content}
            aria-hidden={openSheetIds.length > 0}>
            {children}
          </TouchGuard>
        </Portal.Host>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
