import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { createStyles, useTheme } from '../../../ui/theme';

const VIEW_BOX = { width: 300, height: 120 };

interface SignaturePadProps {
  /** SVG path data; empty for no signature. */
  path: string;
  onChange: (update: (path: string) => string) => void;
}

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(VIEW_BOX.width);

  function formatPoint({ x, y }: { x: number; y: number }): string {
    const toViewBox = (value: number, limit: number): string =>
      Math.min(Math.max((value * VIEW_BOX.width) / width, 0), limit).toFixed(1);
    return `${toViewBox(x, VIEW_BOX.width)} ${toViewBox(y, VIEW_BOX.height)}`;
  }

  // With no minimum distance the pad takes the touch before the scroll view or the swipe back can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => onChange((current) => `${current}M${formatPoint(event)}L${formatPoint(event)}`))
    .onUpdate((event) => onChange((current) => `${current}L${formatPoint(event)}`));

  return (
    <View>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={path === '' ? 'Signature, empty. Sign with a finger' : 'Signature, signed'}
          collapsable={false}
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
          style={styles.pad}
        >
          {path === '' ? (
            <Text variant="caption" tone="secondary" selectable={false}>
              Sign here with a finger
            </Text>
          ) : (
            <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
              <Path
                d={path}
                fill="none"
                stroke={colors.text}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      {path !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={Eraser}
            variant="muted"
            label="Clear signature"
            onPress={() => onChange(() => '')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pad: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  clearButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
