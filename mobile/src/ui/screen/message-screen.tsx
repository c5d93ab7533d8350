import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '../empty-state';
import { ScreenFrame } from './screen-frame';
import { ScrollContent } from './scroll-content';
import { StackScreen } from './stack-screen';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  /** Adds a header with a back button. */
  screenTitle?: string;
}

/** A whole screen that holds one message and its action. */
export function MessageScreen({ screenTitle, ...messageProps }: MessageScreenProps): ReactElement {
  const content = (
    <ScrollContent>
      <EmptyState {...messageProps} />
    </ScrollContent>
  );
  return screenTitle === undefined ? (
    <ScreenFrame header={null}>{content}</ScreenFrame>
  ) : (
    <StackScreen title={screenTitle}>{content}</StackScreen>
  );
}
