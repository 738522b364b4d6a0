import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Presents the sheets of one screen, and hides the screen from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  const navigation = useNavigation();

  // The iOS back swipe would close the screen under the sheet, and with it any typed text.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasOpenSheet });
  }, [navigation, hasOpenSheet]);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}
