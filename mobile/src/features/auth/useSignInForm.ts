import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/shared/api/errorMessages';

import { useRequestCode } from './useRequestCode';

const signInSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter an email like name@example.com.')),
});

interface SignInForm {
  email: string;
  error: string | undefined;
  isSubmitting: boolean;
  setEmail: (email: string) => void;
  submit: () => void;
}

export function useSignInForm(): SignInForm {
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submit = handleSubmit((values) => {
    if (requestCode.isPending) return;
    requestCode.mutate(values, { onSuccess: () => navigation.navigate('VerifyCode', values) });
  });
  const requestError = requestCode.error ? getErrorMessage(requestCode.error) : undefined;

  return {
    email: field.value,
    error: fieldState.error?.message ?? requestError,
    isSubmitting: requestCode.isPending,
    setEmail: field.onChange,
    submit: () => void submit(),
  };
}
