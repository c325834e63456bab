import { signInCodeSchema } from '@dishvane/core';
import { useState } from 'react';

import { getErrorMessage } from '@/services/api/errorMessages';
import { useAuthStore } from '@/store';

type CodeFormState =
  | { status: 'editing' | 'verifying' | 'resending' | 'resent' }
  | { status: 'failed'; error: string | undefined };

/** The state of the code form for `email`. A complete code is submitted at once. */
export function useCodeForm(email: string) {
  const requestCode = useAuthStore((state) => state.requestCode);
  const verifyCode = useAuthStore((state) => state.verifyCode);
  const [code, setCode] = useState('');
  const [state, setState] = useState<CodeFormState>({ status: 'editing' });
  const isBusy = state.status === 'verifying' || state.status === 'resending';

  function showRequestError(error: unknown) {
    setState({ status: 'failed', error: getErrorMessage(error) });
  }

  function submitCode(text: string) {
    if (isBusy) return;
    const result = signInCodeSchema.safeParse(text);
    if (result.success) {
      setState({ status: 'verifying' });
      verifyCode(email, result.data).catch(showRequestError);
    } else {
      setState({ status: 'failed', error: result.error.issues[0]?.message });
    }
  }

  function changeCode(text: string) {
    setCode(text);
    if (signInCodeSchema.safeParse(text).success) submitCode(text);
    else if (!isBusy) setState({ status: 'editing' });
  }

  function resendCode() {
    if (isBusy) return;
    setState({ status: 'resending' });
    requestCode(email).then(() => {
      setCode('');
      setState({ status: 'resent' });
    }, showRequestError);
  }

  return { code, state, changeCode, submitCode: () => submitCode(code), resendCode };
}
