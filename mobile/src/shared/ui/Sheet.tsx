import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors } from '@/shared/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';
import { useSheetPresentation } from './useSheetPresentation';

/** The height, from the top of the screen, that sheets and their backdrops leave uncovered. */
export const SheetTopInsetContext = createContext(0);

// The library's own background and handle present themselves to screen readers as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      className="pointer-events-none rounded-t-sheet border border-b-0 border-outline bg-background"
      style={style}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="my-2.5 h-1 w-10 self-center rounded-full bg-subtle-foreground opacity-40" />
  );
}

interface SheetProps {
  overline?: string;
  title: string;
  /** Must unmount the sheet. A swipe, the backdrop, Close and Android's back button all call it. */
  onClose: () => void;
  /** An action that stays at the bottom edge while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It fits `children`, and scrolls if they overflow. */
export function Sheet({ overline, title, onClose, footer, children }: SheetProps): ReactNode {
  const { modalRef, handleDismiss } = useSheetPresentation(onClose);
  const topInset = useContext(SheetTopInsetContext);
  const safeAreaTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  // The library uses this function as a component type, so a new identity remounts the backdrop.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel="Dismiss"
        accessibilityHint=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        style={[props.style, { top: topInset, backgroundColor: fixedColors.scrim }]}
      />
    ),
    [topInset],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={Math.max(topInset, safeAreaTop)}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backdropComponent={renderBackdrop}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="flex-1"
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="px-gutter"
            style={{ paddingBottom: footer ? footerHeight : paddingBottom }}
          >
            <View className="mb-3 flex-row items-start gap-2">
              <View className="min-h-11 flex-1 justify-center">
                {overline ? <Text variant="overline">{overline}</Text> : null}
                <Text role="heading" variant="title" numberOfLines={3}>
                  {title}
                </Text>
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} className="-mr-2.5" />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="absolute inset-x-px bottom-0 bg-background px-gutter pt-2.5"
            style={{ paddingBottom }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}
