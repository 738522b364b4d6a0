import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';

// The library's own mock renders a sheet in place, where `SheetHost` hides it from queries.
function BottomSheetModal({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }));
  return <Portal>{children}</Portal>;
}

export const bottomSheetMock = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
