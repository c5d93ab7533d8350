import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { createStyles, type Tone, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

export interface StatusHeaderProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

export function StatusHeader({ icon, tone, title, text }: StatusHeaderProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tintColors[tone];
  useAnnouncement(title);

  return (
    <Column gap="sm" align="center" style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon icon={icon} size={34} tone={tone === 'neutral' ? 'primary' : tone} />
      </View>
      <Heading variant="heading" align="center">
        {title}
      </Heading>
      <Text tone="secondary" align="center">
        {text}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  badge: {
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
