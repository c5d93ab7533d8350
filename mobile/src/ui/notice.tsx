import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CaptionIcon } from './icon';
import { Text } from './text';
import { createStyles, useTheme, type Tone } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  tone: NoticeTone;
  title?: string | undefined;
  text?: string | undefined;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void } | undefined;
  /** Runs the title and the text together on one line, as a banner. */
  isInline?: boolean;
  /** Makes a screen reader read the notice when it appears. A danger notice is read by default. */
  isAnnounced?: boolean;
}

const APPEARANCE_BY_TONE: Record<NoticeTone, { colorTone: Tone; defaultIcon: LucideIcon }> = {
  info: { colorTone: 'accent', defaultIcon: Info },
  success: { colorTone: 'success', defaultIcon: CircleCheck },
  warning: { colorTone: 'warning', defaultIcon: TriangleAlert },
  danger: { colorTone: 'danger', defaultIcon: CircleAlert },
};

export function Notice({
  tone,
  title,
  text,
  icon,
  action,
  isInline = false,
  isAnnounced = tone === 'danger',
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colorTone, defaultIcon } = APPEARANCE_BY_TONE[tone];
  const backgroundColor = useTheme().tintColors[colorTone];
  useAnnouncement(isAnnounced ? [title, text].filter(Boolean).join('. ') : undefined);

  const titleText = title !== undefined && (
    <Text variant="captionStrong" tone={colorTone}>
      {title}
    </Text>
  );

  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <CaptionIcon icon={icon ?? defaultIcon} size={19} tone={colorTone} />
      <View style={styles.content}>
        {(!isInline || text === undefined) && titleText}
        {text !== undefined && (
          <Text variant="caption" tone={colorTone}>
            {isInline && titleText && <>{titleText} </>}
            {text}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" tone={colorTone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  content: { flex: 1 },
  // The negative margins keep the 44 pt target without adding that height to the notice.
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -6,
    marginBottom: -10,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
