import type { ReactNode } from 'react';

import { Notice } from '../../ui/notice';
import { ConnectionError } from '../api-client';
import { describeError } from '../describe-error';

/** The reason and next step of a failed write. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (error === null) return null;
  const { title, message } = describeError(error);
  return (
    <Notice tone={error instanceof ConnectionError ? 'warning' : 'danger'} title={title} text={message} />
  );
}
