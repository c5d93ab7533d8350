import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Illustration, type IllustrationName } from './illustrations/illustration';
import { Heading, Text } from './text';
import { createStyles } from './theme';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text: string;
  action?: ButtonProps | undefined;
  /** A smaller picture and less space, for a sheet or a card. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  text,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, !isCompact && styles.fullScreen]}>
      <Illustration name={illustration} width={isCompact ? 140 : 200} />
      <Heading align="center" style={!isCompact && styles.title}>
        {title}
      </Heading>
      <Text tone="secondary" align="center" style={styles.text}>
        {text}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  fullScreen: { flexGrow: 1, paddingTop: spacing.xxl, paddingBottom: 64 },
  title: { marginTop: spacing.md },
  text: { maxWidth: 300 },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.lg },
}));
