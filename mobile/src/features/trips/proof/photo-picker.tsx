import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../../ports/dependencies';
import type { PhotoSource } from '../../../ports/photos';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface PhotoPickerProps {
  photoIds: string[];
  maxCount: number;
  /** What to photograph. Without it the camera button is compact. */
  hint?: string;
  onChange: (update: (photoIds: string[]) => string[]) => void;
}

export function PhotoPicker({ photoIds, maxCount, hint, onChange }: PhotoPickerProps): ReactElement {
  const styles = useStyles();
  const { links, photos } = useDependencies();
  const addition = useMutation({
    mutationFn: (source: PhotoSource) => photos.addPhoto(source),
    onSuccess: (result) => {
      if (result.status === 'stored') onChange((current) => [...current, result.photoId]);
    },
  });
  const canAddPhoto = photoIds.length < maxCount;
  const isEmpty = photoIds.length === 0;
  const hasHint = isEmpty && hint !== undefined;

  function removePhoto(photoId: string): void {
    onChange((current) => current.filter((id) => id !== photoId));
    void photos.deletePhoto(photoId);
  }

  return (
    <Column gap="sm">
      {addition.data?.status === 'permissionDenied' && (
        <Notice
          tone="warning"
          title="Camera not allowed"
          text="Allow the camera to photograph the delivery, or write a note instead."
          action={{ label: 'Open Settings', onPress: () => void links.openSettings() }}
        />
      )}
      {addition.isError && (
        <Notice tone="danger" title="Could not save the photo" text="Try again, or write a note." />
      )}
      <View style={styles.grid}>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={styles.tile}>
            <Image
              source={{ uri: photos.getPhotoUri(photoId) }}
              accessible
              accessibilityLabel={`Photo ${index + 1}`}
              style={StyleSheet.absoluteFill}
            />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => removePhoto(photoId)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon icon={X} size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {canAddPhoto && (
          <Touchable
            aria-label="Take a photo"
            disabled={addition.isPending}
            onPress={() => addition.mutate('camera')}
            style={[
              styles.cameraButton,
              isEmpty ? styles.firstPhoto : styles.tile,
              hasHint && styles.firstPhotoWithHint,
            ]}
          >
            {addition.isPending ? <Spinner /> : <Icon icon={Camera} size={hasHint ? 30 : 24} />}
            <Text variant={isEmpty ? 'bodyStrong' : 'label'} align="center">
              {isEmpty ? 'Take a photo' : 'Add'}
            </Text>
            {hasHint && (
              <Text variant="caption" tone="secondary" align="center">
                {hint}
              </Text>
            )}
          </Touchable>
        )}
      </View>
      {canAddPhoto && (
        <Button
          variant="text"
          size="small"
          icon={Images}
          label="Choose from your photos"
          isDisabled={addition.isPending}
          onPress={() => addition.mutate('library')}
        />
      )}
      {!canAddPhoto && maxCount > 1 && (
        <Text variant="caption" tone="secondary">{`You can add up to ${maxCount} photos.`}</Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: '2.5%' },
  tile: {
    width: '31.6%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
  removeBadge: { padding: 6, borderRadius: radii.full, backgroundColor: colors.surface },
  cameraButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  firstPhoto: {
    width: '100%',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  firstPhotoWithHint: { minHeight: 148 },
}));
