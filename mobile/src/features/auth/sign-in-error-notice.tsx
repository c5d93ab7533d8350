import { ApiError } from '@fleetbook/domain/common/errors';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { ErrorNotice } from '../../sync/components/error-notice';
import { Notice } from '../../ui/notice';

export function SignInErrorNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => void;
}): ReactNode {
  if (error === null || (error instanceof ApiError && error.status < 500))
    return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title="Sign-in unavailable, retry"
      text="Fleetbook cannot be reached right now."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
