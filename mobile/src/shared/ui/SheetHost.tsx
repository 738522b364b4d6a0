import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Presents the sheets of one screen, and hides the screen from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}
