import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout';
import { Heading } from '../text';
import { sizes, spacing } from '../tokens';
import { BackButton } from './back-button';
import { ScreenFrame, type ScreenSlots } from './screen-frame';

export interface StackScreenProps extends ScreenSlots {
  title?: string;
  /** An IconButton at the end of the header. */
  action?: ReactNode;
  hasBackButton?: boolean;
}

/** A pushed screen with a back button and a centred title. Its child is a PagedList or ScrollContent. */
export function StackScreen({
  title,
  action,
  hasBackButton = true,

  ...slots
}: StackScreenProps): ReactElement {
  if (title === undefined && !action && !hasBackButton) {
    return <ScreenFrame header={<View style={styles.spacer} />} {...slots} />;
  }
  return (
    <ScreenFrame
      header={
        <Row style={styles.header}>
          <View style={styles.side}>{hasBackButton && <BackButton />}</View>
          <View style={styles.title}>
            {title !== undefined && (
              <Heading variant="bodyStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {title}
              </Heading>
            )}
          </View>
          <Row justify="flex-end" style={styles.side}>
            {action}
          </Row>
        </Row>
      }
      {...slots}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.page,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  spacer: { height: spacing.md },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
