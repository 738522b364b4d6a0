import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '@/shared/api/apiError';
import { getData } from '@/shared/api/client';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { useApi } from '@/shared/api/useApi';
import { useSession } from '@/shared/session/useSession';
import { showToast } from '@/shared/ui/toast';

import { CODE_LENGTH } from './CodeInput';
import { useRequestCode } from './useRequestCode';

/** Stops repeated taps from using up the server's limit on codes per email. */
const RESEND_COOLDOWN_SEC = 30;

interface CodeVerification {
  code: string;
  error: string | undefined;
  isVerifying: boolean;
  /** The code is locked or expired, so only a new one can sign in. */
  needsNewCode: boolean;
  isResending: boolean;
  resendCooldownSec: number;
  /** Submits `code` as soon as it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useVerifyCode(email: string): CodeVerification {
  const api = useApi();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const [resendCooldownSec, setResendCooldownSec] = useState(0);
  const resend = useRequestCode();
  const verify = useMutation({
    mutationFn: (code: string) => getData(api.POST('/auth/verify', { body: { email, code } })),
    onMutate: () => resend.reset(),
    onSuccess: (session) => signIn(session),
    onError: (error) => {
      // After any other failure the code is still valid, and stays for another attempt.
      if (hasErrorCode(error, 'code_incorrect', 'code_expired', 'code_locked')) setCode('');
    },
  });

  useEffect(() => {
    if (resendCooldownSec === 0) return;
    const timer = setTimeout(() => setResendCooldownSec(resendCooldownSec - 1), 1000);
    return () => clearTimeout(timer);
  }, [resendCooldownSec]);

  function changeCode(newCode: string): void {
    if (verify.isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verify.mutate(newCode);
  }

  function handleResent(): void {
    verify.reset();
    setCode('');
    setResendCooldownSec(RESEND_COOLDOWN_SEC);
    showToast('We sent you a new code.', { tone: 'success' });
  }

  const error = resend.error ?? verify.error;
  return {
    code,
    error: error ? getErrorMessage(error) : undefined,
    isVerifying: verify.isPending,
    needsNewCode: hasErrorCode(verify.error, 'code_expired', 'code_locked'),
    isResending: resend.isPending,
    resendCooldownSec,
    changeCode,
    submitCode: () => verify.mutate(code),
    resendCode: () => resend.mutate({ email }, { onSuccess: handleResent }),
  };
}
