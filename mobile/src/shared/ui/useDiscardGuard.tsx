import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuard {
  /** The confirmation, which the screen must render. */
  discardSheet: ReactNode;
  /** Disables the guard for the navigation that follows a save. */
  allowLeaving: () => void;
}

/** While `isDirty`, asks for confirmation before Back, the back swipe or the back button closes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, allowLeaving };
}
