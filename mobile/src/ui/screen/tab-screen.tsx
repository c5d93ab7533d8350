import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row, SplitRow } from '../layout';
import { Heading } from '../text';
import { sizes, spacing } from '../tokens';
import { ScreenFrame, type ScreenSlots } from './screen-frame';

/** Below this width, a title and three buttons fit only with a smaller gap. */
const NARROW_WIDTH = 360;

interface TabScreenProps extends ScreenSlots {
  title: string;
  /** IconButtons or an AvatarButton at the end of the header. */
  actions?: ReactNode;
}

/** A top-level screen with a large title. Its child is a PagedList or ScrollContent. */
export function TabScreen({ title, actions, ...slots }: TabScreenProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <ScreenFrame
      header={
        <SplitRow gap="none" style={styles.header}>
          <Heading variant="title" style={styles.title}>
            {title}
          </Heading>
          <Row gap={isNarrow ? 'xs' : 'sm'} style={styles.actions}>
            {actions}
          </Row>
        </SplitRow>
      }
      {...slots}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header + spacing.md, paddingHorizontal: spacing.page, paddingVertical: 10 },
  title: { paddingLeft: spacing.xs },
  actions: { minHeight: sizes.touchTarget, marginLeft: 'auto' },
});
