import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { FloatingPill } from '../../../ui/pill';
import { darkColors, spacing } from '../../../ui/tokens';
import { usePhotoSource } from './use-photo-source';
import { ZoomableView } from './zoomable-view';

interface PhotoViewerProps {
  deliveryId: string;
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({
  deliveryId,
  photoIds,
  index,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const photoId = photoIds[index];
  const hasPhoto = (step: number): boolean => photoIds[index + step] !== undefined;

  function movePhoto(step: number): void {
    if (hasPhoto(step)) onIndexChange(index + step);
  }

  return (
    <Modal
      aria-label="Photo"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.screen}>
        {photoId !== undefined && (
          <ZoomableView key={photoId} onSwipe={movePhoto}>
            <FullPhoto deliveryId={deliveryId} photoId={photoId} />
          </ZoomableView>
        )}
        <Row style={[styles.controls, { top: insets.top + spacing.md }]}>
          <IconButton icon={X} label="Close photo" onPress={onClose} />
        </Row>
        {photoIds.length > 1 && (
          <Row justify="space-between" style={[styles.controls, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              isDisabled={!hasPhoto(-1)}
              onPress={() => movePhoto(-1)}
            />
            <FloatingPill label={`${index + 1} of ${photoIds.length}`} />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              isDisabled={!hasPhoto(1)}
              onPress={() => movePhoto(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function FullPhoto({ deliveryId, photoId }: { deliveryId: string; photoId: string }): ReactElement {
  const source = usePhotoSource(deliveryId, photoId);
  return (
    <Image
      source={source}
      accessibilityLabel="Photo taken by the driver"
      contentFit="contain"
      // Zooming needs the full resolution.
      allowDownscaling={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.background },
  controls: { position: 'absolute', left: spacing.page, right: spacing.page, pointerEvents: 'box-none' },
});
