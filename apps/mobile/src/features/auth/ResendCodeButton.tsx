import { type ReactNode, useEffect, useState } from 'react';

import { getErrorMessage } from '../../api/getErrorMessage';
import { AppButton } from '../../components/AppButton';
import { useSnackbar } from '../../components/useSnackbar';
import { useIsOnline } from '../../sync/DataContext';

/** A new code invalidates the previous one, which needs time to arrive. */
const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [nowMs, setNowMs] = useState(() => Date.now());
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSeconds = Math.ceil(Math.min(RESEND_DELAY_MS, sentAtMs + RESEND_DELAY_MS - nowMs) / 1000);
  const isDelayed = remainingSeconds > 0;

  // The countdown reads the clock, because timers pause while the user is in the mail app.
  useEffect(() => {
    if (!isDelayed) return undefined;
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isDelayed]);

  async function resendCode(): Promise<void> {
    try {
      await sendCode();
      setSentAtMs(Date.now());
      showSnackbar('A new code is on its way.');
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return (
    <AppButton
      variant="text"
      label={isDelayed ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={isDelayed || !isOnline}
      onPress={resendCode}
    />
  );
}
