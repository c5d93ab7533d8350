import { MAX_NAME_LENGTH } from '@fleetbook/domain/common/limits';
import { calculateGreatCircleKm, type Coordinates } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDependencies } from '../../ports/dependencies';
import { Button, ButtonRow } from '../../ui/button';
import { FieldFrame } from '../../ui/form/field-frame';
import { Input } from '../../ui/input';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { createStyles } from '../../ui/theme';

/** Further away, the town's name and time zone would no longer describe the pin. */
const MAX_PIN_OFFSET_KM = 30;

interface PlaceDetailsProps {
  place: Place;
  onChange: (place: Place) => void;
  onChangeTown: () => void;
  onDone: () => void;
}

/** The street line and the pin of a chosen town. Each change applies at once, so closing loses nothing. */
export function PlaceDetails({ place, onChange, onChangeTown, onDone }: PlaceDetailsProps): ReactElement {
  const { MapView } = useDependencies();
  const styles = useStyles();
  const [initialPin] = useState<Coordinates>(place);
  const [isPinTooFar, setIsPinTooFar] = useState(false);

  function movePin({ lat, lng }: Coordinates): void {
    const isTooFar = calculateGreatCircleKm(initialPin, { lat, lng }) > MAX_PIN_OFFSET_KM;
    setIsPinTooFar(isTooFar);
    if (!isTooFar) onChange({ ...place, lat, lng });
  }

  return (
    <Column fill style={styles.content}>
      <FieldFrame label="Street and number" hint="Drag the map to put the pin on the gate.">
        <Input
          label="Street and number"
          placeholder="Optional"
          value={place.street ?? ''}
          onChangeText={(street) => onChange({ ...place, street })}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="off"
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </FieldFrame>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={`Map of ${place.name}`}
          fitCoordinates={[initialPin]}
          fitKey={place.name}
          onCenterChange={movePin}
        />
      </View>
      {isPinTooFar && (
        <Notice
          tone="warning"
          text={`The pin is far from ${place.name}. Move it back, or change the town.`}
        />
      )}
      <ButtonRow hasEqualWidths>
        <Button label="Change town" variant="secondary" onPress={onChangeTown} />
        <Button label="Done" isDisabled={isPinTooFar} onPress={onDone} />
      </ButtonRow>
    </Column>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  content: { paddingHorizontal: spacing.xl },
  map: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
}));
