import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScrollContent } from '../../ui/screen/scroll-content';

/** A whole screen that holds one message and its way out. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScreenFrame header={null}>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </ScreenFrame>
  );
}
