import type { ReactNode } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { Notice } from '../../ui/notice';
import { ConnectionError } from '../api-client';
import { describeError } from '../describe-error';

/** The reason and next step of a failed write. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const formatter = useFormatter();
  if (error === null) return null;
  const { title, message } = describeError(error, formatter);
  return (
    <Notice
      tone={error instanceof ConnectionError ? 'warning' : 'danger'}
      title={title}
      text={message}
      isAnnounced
    />
  );
}
