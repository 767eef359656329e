import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<(update: (count: number) => number) => void>(() => {
  throw new Error('Sheet must be rendered inside SheetHost');
});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export default function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration() {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
