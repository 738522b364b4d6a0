import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { applyOpacity, fixedColors, PAGE_GUTTER } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import * as Clipboard from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

interface ShareSheetProps {
  message: string;
  onClose: () => void;
}

/** Stands in for the system share sheet, which appears above the whole app. */
export function ShareSheet({ message, onClose }: ShareSheetProps): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Modal transparent aria-label="Share" onRequestClose={onClose}>
      <ThemeProvider>
        <View style={styles.backdrop}>
          <div style={{ flex: 1 }} onClick={onClose} />
          <View
            className="rounded-t-sheet border border-b-0 border-outline bg-background"
            style={styles.sheet}
          >
            <Text role="heading" variant="title">
              Share
            </Text>
            <View className="rounded-row border border-outline bg-card" style={styles.message}>
              <Text selectable>{message}</Text>
            </View>
            <View style={styles.actions}>
              <Button
                label={isCopied ? 'Copied' : 'Copy'}
                icon={isCopied ? 'checkmark' : 'copy-outline'}
                variant="secondary"
                onPress={() => void Clipboard.setStringAsync(message).then(setIsCopied)}
                className="flex-1"
              />
              <Button label="Done" onPress={onClose} className="flex-1" />
            </View>
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: applyOpacity(fixedColors.scrim, 0.5) },
  sheet: { gap: 14, padding: PAGE_GUTTER },
  message: { padding: 16 },
  actions: { flexDirection: 'row', gap: 10 },
});
