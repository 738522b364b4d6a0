import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { RootScreenProps } from '@/navigation/routes';
import { formatTimestamp } from '@/shared/format/text';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { Headline } from '@/shared/ui/Headline';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useVerifyCode } from './useVerifyCode';

export function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const verification = useVerifyCode(email);
  const paddingBottom = useBottomPadding();
  const { code, error, needsNewCode, isResending, resendCooldownSec, resendCode } = verification;
  const resendLabel =
    resendCooldownSec > 0 ? `Resend code in ${formatTimestamp(resendCooldownSec)}` : 'Resend code';
  return (
    <Screen>
      <TopBar />
      <KeyboardAwareScrollView bottomOffset={60} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-6 pt-2" style={{ paddingBottom }}>
          <Headline overline="Sign in" title="Check your" emphasis="inbox." />
          <Text color="subtle-foreground" className="mb-3">
            Enter the 6-digit code we sent to <Text>{email}</Text>. It works for 10 minutes.
          </Text>
          <CodeInput
            code={code}
            hasError={error !== undefined}
            isDisabled={needsNewCode}
            onChange={verification.changeCode}
          />
          <FieldError message={error} />
          {needsNewCode ? (
            <Button
              label="Request a new code"
              isLoading={isResending}
              onPress={resendCode}
              className="mt-3"
            />
          ) : (
            <View className="mt-3 gap-1">
              <Button
                label="Sign in"
                isDisabled={code.length < CODE_LENGTH}
                isLoading={verification.isVerifying}
                onPress={verification.submitCode}
              />
              <TextButton
                label={isResending ? 'Sending…' : resendLabel}
                isDisabled={isResending || resendCooldownSec > 0}
                onPress={resendCode}
              />
            </View>
          )}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
