import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../layout';
import { Heading } from '../text';
import { sizes, spacing } from '../tokens';
import { ScreenFrame, type ScreenSlots } from './screen-frame';

interface TabScreenProps extends ScreenSlots {
  title: string;
  /** IconButtons or an AvatarButton at the end of the header. */
  actions?: ReactNode;
}

/** A top-level screen with a large title. Its child is a PagedList or ScrollContent. */
export function TabScreen({ title, actions, ...slots }: TabScreenProps): ReactElement {
  return (
    <ScreenFrame
      header={
        <Row style={styles.header}>
          <Heading variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
            {title}
          </Heading>
          {actions}
        </Row>
      }
      {...slots}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header + spacing.md, paddingHorizontal: spacing.page, paddingVertical: 10 },
  title: { flex: 1, paddingLeft: spacing.xs },
});
