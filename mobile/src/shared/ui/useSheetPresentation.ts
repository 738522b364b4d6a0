import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { SetOpenSheetCountContext } from './SheetHost';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Presents the modal while the caller is mounted, and calls `onClose` when the user dismisses it. */
export function useSheetPresentation(onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  function handleDismiss(): void {
    // The modal also reports the end of its exit animation after an unmount. By then `onClose`
    // would close the sheet that replaced it.
    if (modalRef.current) onClose();
  }

  return { modalRef, handleDismiss };
}
