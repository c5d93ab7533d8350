import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme';
import { SIGNATURE_SIZE, SignatureDrawing } from '../../tracking/proof/signature-drawing';

interface SignaturePadProps {
  /** SVG path data; empty for no signature. */
  path: string;
  onChange: (update: (path: string) => string) => void;
}

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(SIGNATURE_SIZE.width);

  function formatPoint({ x, y }: { x: number; y: number }): string {
    const toViewBox = (value: number, limit: number): string =>
      Math.min(Math.max((value * SIGNATURE_SIZE.width) / width, 0), limit).toFixed(1);
    return `${toViewBox(x, SIGNATURE_SIZE.width)} ${toViewBox(y, SIGNATURE_SIZE.height)}`;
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
            <SignatureDrawing path={path} />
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
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  clearButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
