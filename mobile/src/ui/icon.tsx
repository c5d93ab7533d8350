import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from './layout';
import { Text, useLineHeight } from './text';
import { createStyles, useTheme, type TextTone, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  strokeWidth?: number;
}

/** A decorative icon: the adjacent text or the enclosing control carries its meaning. */
export function Icon({ icon: Glyph, size = 20, tone = 'primary', strokeWidth = 2 }: IconProps): ReactElement {
  const color = useTheme().textColors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}

/** An icon centred on the first line of the caption beside it. */
export function CaptionIcon(props: IconProps): ReactElement {
  const height = useLineHeight('caption');
  return (
    <Row style={{ height }}>
      <Icon {...props} />
    </Row>
  );
}

export function IconBadge({ icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tintColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon icon={icon} tone={tone === 'neutral' ? 'primary' : tone} />
    </View>
  );
}

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  tone?: TextTone;
  iconTone?: TextTone;
}

/** One caption line behind a small icon. */
export function IconText({ icon, text, tone = 'secondary', iconTone = tone }: IconTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-start" style={styles.line}>
      <CaptionIcon icon={icon} size={16} tone={iconTone} />
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ sizes, radii }) => ({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { columnGap: 6, flexShrink: 1 },
}));
