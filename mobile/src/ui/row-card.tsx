import type { ReactNode } from 'react';

import { Card } from './card';
import { Column, Row } from './layout';
import { Skeleton, SkeletonBlock } from './skeleton';
import { spacing } from './tokens';

/** A card around a single ListRow, which brings part of the vertical padding itself. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={{ paddingVertical: spacing.sm }}>{children}</Card>;
}

export function RowCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={44} height={44} radius={22} />
            <Column fill gap="sm">
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="25%" height={12} />
              <SkeletonBlock width="70%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
