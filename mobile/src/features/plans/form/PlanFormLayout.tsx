import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Headline } from '@/shared/ui/Headline';
import { Screen } from '@/shared/ui/Screen';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import type { PlanValues } from './planSchema';
import { PlanBanner } from '../list/PlanBanner';
import type { PlanCover } from '../list/planCover';

/** Below this window height, the preview would push the submit button off the screen. */
const MIN_HEIGHT_FOR_PREVIEW = 700;
/** Keeps the focused field's error message above the keyboard. */
const KEYBOARD_OFFSET = 48;

interface PreviewProps {
  control: Control<PlanValues>;
  cover: PlanCover | undefined;
}

function Preview({ control, cover }: PreviewProps): ReactNode {
  const [title, startDate, endDate] = useWatch({
    control,
    name: ['title', 'startDate', 'endDate'],
  });
  return (
    <View aria-hidden className="overflow-hidden rounded-card">
      <PlanBanner
        title={title.trim() || 'Your next trip'}
        dates={{ startDate, endDate }}
        cover={cover}
      />
    </View>
  );
}

interface PlanFormLayoutProps extends PreviewProps {
  headline: { overline: string; title: string; emphasis: string };
  /** The submit button, with any message about it. */
  footer: ReactNode;
  /** The fields and sheets. */
  children: ReactNode;
}

/** A form screen with its fields below a preview of the plan's card. */
export function PlanFormLayout({
  control,
  cover,
  headline,
  footer,
  children,
}: PlanFormLayoutProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const hasPreview = useWindowDimensions().height >= MIN_HEIGHT_FOR_PREVIEW;
  return (
    <Screen>
      <TopBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="grow gap-4 px-gutter">
          <Headline {...headline} />
          {hasPreview && <Preview control={control} cover={cover} />}
          {children}
          <View className="mt-auto gap-3">{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
