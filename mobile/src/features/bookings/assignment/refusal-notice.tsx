import type { ReactElement } from 'react';

import { ErrorNotice } from '../../../sync/components/error-notice';
import { describeError } from '../../../sync/describe-error';
import { hasErrorCode } from '../../../sync/error-checks';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Notice } from '../../../ui/notice';

interface RefusalNoticeProps {
  error: Error;
  /** Absent when no other truck that fits the load is free. */
  onChangeTruck: (() => void) | undefined;
  /** Absent once the request is accepted. */
  onDecline: (() => void) | undefined;
}

/** A refused assignment. A truck conflict comes with the action that resolves it. */
export function RefusalNotice({ error, onChangeTruck, onDecline }: RefusalNoticeProps): ReactElement {
  const formatter = useFormatter();
  if (!hasErrorCode(error, 'truck-conflict')) return <ErrorNotice error={error} />;

  const { title, message } = describeError(error, formatter);
  if (onChangeTruck) {
    return (
      <Notice
        tone="danger"
        title={title}
        text={message}
        action={{ label: 'Choose another truck', onPress: onChangeTruck }}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={title}
      text={`${message} No other truck that fits is free.`}
      action={onDecline && { label: 'Decline this request', onPress: onDecline }}
    />
  );
}
