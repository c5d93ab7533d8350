import { type ReactNode, useEffect, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { Button } from '../../ui/button';

const RESEND_DELAY_MS = 30_000;

/** Counts down from the moment it is mounted, which is when a code was sent. */
export function ResendCodeButton({
  isLoading,
  onPress,
}: {
  isLoading: boolean;
  onPress: () => void;
}): ReactNode {
  const { clock } = useDependencies();
  const [availableAtMs] = useState(() => clock.now().getTime() + RESEND_DELAY_MS);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_MS / 1000);

  // Read from the clock, because timers stop while the user is in the mail app.
  useEffect(() => {
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((availableAtMs - clock.now().getTime()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [availableAtMs, clock]);

  return (
    <Button
      variant="secondary"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
