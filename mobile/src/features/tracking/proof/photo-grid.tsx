import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useUploadedPhotos } from '../tracking.queries';
import { PhotoViewer } from './photo-viewer';
import { usePhotoSource } from './use-photo-source';

const TILE_SIZE = 92;

interface PhotoGridProps {
  deliveryId: string;
  photoIds: string[];
}

/** Thumbnails that open full screen. A photo that is still on the driver's phone has a tile that says so. */
export function PhotoGrid({ deliveryId, photoIds }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const { data } = useUploadedPhotos(deliveryId);
  const [openIndex, setOpenIndex] = useState<number>();
  const uploadedIds = photoIds.filter((photoId) => data?.photoIds.includes(photoId) ?? true);

  return (
    <Row wrap>
      {uploadedIds.map((photoId, index) => (
        <Thumbnail
          key={photoId}
          deliveryId={deliveryId}
          photoId={photoId}
          label={`Photo ${index + 1} of ${uploadedIds.length}`}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {photoIds
        .filter((photoId) => !uploadedIds.includes(photoId))
        .map((photoId) => (
          <View key={photoId} style={styles.tile}>
            <TileMessage icon={CloudUpload} text="Still uploading" />
          </View>
        ))}
      {openIndex !== undefined && (
        <PhotoViewer
          deliveryId={deliveryId}
          photoIds={uploadedIds}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Row>
  );
}

interface ThumbnailProps {
  deliveryId: string;
  photoId: string;
  label: string;
  onPress: () => void;
}

function Thumbnail({ deliveryId, photoId, label, onPress }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(deliveryId, photoId);
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <Touchable
      aria-label={`${label} did not load. Retry`}
      onPress={() => setHasFailed(false)}
      style={styles.tile}
    >
      <TileMessage icon={RotateCw} text="Retry" />
    </Touchable>
  ) : (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Image
        source={source}
        accessibilityLabel={label}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

function TileMessage({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <>
      <Icon icon={icon} tone="secondary" />
      <Text variant="small" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
