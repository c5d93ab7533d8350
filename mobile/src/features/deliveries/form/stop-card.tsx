import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { useStore } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../../ports/dependencies';
import { Card } from '../../../ui/card';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { toCalendarDate } from '../../../ui/format/wall-clock';
import { IconText } from '../../../ui/icon';
import { sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { PlaceField } from '../../places/place-field';
import { STOP_LABELS, type StopKind } from '../delivery-labels';
import { ContactFields } from './contact-fields';
import { type DeliveryValues, toStopValues } from './delivery-values';
import type { WindowFollower } from './follow-windows';

interface StopCardProps {
  form: AppForm<DeliveryValues>;
  kind: StopKind;
  follower: WindowFollower;
}

export function StopCard({ form, kind, follower }: StopCardProps): ReactElement {
  const { clock, localization } = useDependencies();
  const stop = useStore(form.store, (state) => state.values[kind]);
  const [hasContactFields, setHasContactFields] = useState(
    Boolean(stop.contactName || stop.contactPhone || stop.notes),
  );
  const label = STOP_LABELS[kind];
  const timeZone = stop.place?.timeZone ?? localization.timeZone;
  const timeProps = { timeZone, minimumDate: toCalendarDate(clock.now(), timeZone) };

  function copyStop(earlierStop: Stop): void {
    const values = toStopValues(earlierStop);
    form.setFieldValue(`${kind}.place`, values.place);
    for (const name of ['contactName', 'contactPhone', 'notes'] as const) {
      form.setFieldValue(`${kind}.${name}`, values[name]);
      if (values[name] !== '') setHasContactFields(true);
    }
  }

  return (
    <Card>
      <form.AppField name={`${kind}.place`} listeners={{ onChange: follower.followPlace }}>
        {() => <PlaceField label={label} onSelectStop={copyStop} />}
      </form.AppField>
      <FieldRow>
        <form.AppField
          name={`${kind}.windowStart`}
          listeners={{ onChange: () => follower.followStart(kind) }}
        >
          {(field) => (
            <field.DateTimeField label="From" accessibilityLabel={`${label} from`} {...timeProps} />
          )}
        </form.AppField>
        <form.AppField name={`${kind}.windowEnd`}>
          {(field) => (
            <field.DateTimeField label="Until" accessibilityLabel={`${label} until`} {...timeProps} />
          )}
        </form.AppField>
      </FieldRow>
      {hasContactFields ? (
        <ContactFields form={form} kind={kind} />
      ) : (
        <Touchable
          aria-label={`Add contact and notes for the ${label.toLowerCase()}`}
          onPress={() => setHasContactFields(true)}
          style={styles.addContact}
        >
          <IconText icon={Plus} text="Add contact and notes" tone="accent" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the 44 pt target without adding that height to the card.
  addContact: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.md },
});
