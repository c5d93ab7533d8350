import type { ReactElement, ReactNode } from 'react';

import { Column, Divider } from '../../../ui/layout';
import { Heading } from '../../../ui/text';

export function DetailSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="lg">
      <Divider />
      <Column>
        <Heading variant="captionStrong" tone="secondary">
          {title}
        </Heading>
        {children}
      </Column>
    </Column>
  );
}
