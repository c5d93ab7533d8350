import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';

import { useFieldContext } from '../../ui/form/form-context';
import { PickerField, type PickerOptions } from '../../ui/form/picker-field';
import { Sheet } from '../../ui/screen/sheet';
import { PlaceDetails } from './place-details';
import { PlaceSearch } from './place-search';

interface PlaceFieldProps extends PickerOptions {
  /** Leaves out the street line and the pin. */
  isTownOnly?: boolean;
  /** Offers the company's earlier stops. The caller fills this field and the stop's other fields from it. */
  onSelectStop?: (stop: Stop) => void;
}

/** Render it inside an AppField whose value is `Place | null`. */
export function PlaceField({
  isTownOnly = false,
  onSelectStop,
  ...pickerProps
}: PlaceFieldProps): ReactElement {
  const field = useFieldContext<Place | null>();
  const place = field.state.value;
  const [isOpen, setIsOpen] = useState(false);
  const [isSearching, setIsSearching] = useState(true);
  const hasDetails = !isSearching && place !== null;

  function openSheet(): void {
    setIsSearching(place === null || isTownOnly);
    setIsOpen(true);
  }

  function selectPlace(selectedPlace: Place): void {
    field.handleChange(isTownOnly ? { ...selectedPlace, street: null } : selectedPlace);
    if (isTownOnly || selectedPlace.street !== null) {
      setIsOpen(false);
    } else {
      setIsSearching(false);
    }
  }

  function selectStop(stop: Stop): void {
    onSelectStop?.(stop);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        icon={MapPin}
        placeholder={isTownOnly ? 'Choose a town' : 'Town or address'}
        valueText={place === null ? undefined : formatPlace(place)}
        onPress={openSheet}
        {...pickerProps}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={hasDetails ? `${pickerProps.label} in ${place.name}` : pickerProps.label}
        isFullHeight
        isScrollable={false}
      >
        {hasDetails ? (
          <PlaceDetails
            place={place}
            onChange={field.handleChange}
            onChangeTown={() => setIsSearching(true)}
            onDone={() => setIsOpen(false)}
          />
        ) : (
          <PlaceSearch
            isTownOnly={isTownOnly}
            onSelect={selectPlace}
            onSelectStop={onSelectStop && selectStop}
          />
        )}
      </Sheet>
    </>
  );
}

function formatPlace({ street, name, country }: Place): string {
  return (street?.trim() ? [street.trim(), name] : [name, country]).filter(Boolean).join(', ');
}
