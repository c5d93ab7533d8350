import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { useNow } from '../../ui/format/use-now';

const RESEND_DELAY_MS = 30_000;

/** Counts down from the moment it is mounted, which is when a code was sent. */
export function ResendCodeButton({
  isLoading,
  onPress,
}: {
  isLoading: boolean;
  onPress: () => void;
}): ReactNode {
  const nowMs = useNow(1000).getTime();
  const [availableAtMs] = useState(nowMs + RESEND_DELAY_MS);
  const remainingSeconds = Math.round((availableAtMs - nowMs) / 1000);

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
