import type { ImageContentPosition } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { scenes, type SceneName } from '@/shared/theme/scenes';
import { FocusedStatusBar } from '@/shared/ui/FocusedStatusBar';
import { Picture } from '@/shared/ui/Picture';
import { Emphasis, Text } from '@/shared/ui/Text';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

/** Keeps the error and the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface IllustratedFormProps {
  sceneName: SceneName;
  scenePosition?: ImageContentPosition;
  overline: string;
  title: string;
  /** The second line of the title, in italics. */
  emphasis: string;
  description: string;
  children: ReactNode;
}

/** A short form under an illustration that takes the remaining height. */
export function IllustratedForm({
  sceneName,
  scenePosition,
  overline,
  title,
  emphasis,
  description,
  children,
}: IllustratedFormProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <FocusedStatusBar style="dark" />
      <Picture
        source={scenes[sceneName]}
        contentPosition={scenePosition}
        overlay="fade"
        className="min-h-40 flex-1"
      />
      <View className="px-6 pt-2">
        <Text variant="overline">{overline}</Text>
        <Text role="heading" variant="display" className="mt-2">
          {`${title}\n`}
          <Emphasis>{emphasis}</Emphasis>
        </Text>
        <Text color="subtle-foreground" className="mb-6 mt-2.5">
          {description}
        </Text>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
