import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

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

  // The newest listener gets the press, so subscribing again would put a covered sheet first.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  function handleDismiss(): void {
    // The modal also reports the end of its exit animation after an unmount. By then `onClose`
    // would close the sheet that replaced it.
    if (modalRef.current) onClose();
  }

  return { modalRef, handleDismiss };
}
