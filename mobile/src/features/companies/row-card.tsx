import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { RowListSkeleton } from '../../ui/skeleton';
import { spacing } from '../../ui/tokens';

/** A card around a single ListRow, which brings part of the vertical padding itself. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={{ paddingVertical: spacing.sm }}>{children}</Card>;
}

export function RowCardSkeleton(): ReactNode {
  return (
    <RowCard>
      <RowListSkeleton count={4} />
    </RowCard>
  );
}
