import type { Carrier, CarrierPreference } from '@fleetbook/domain/carriers/carriers.schemas';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../sync/describe-error';
import { useOfflineReason } from '../../sync/use-is-offline';
import { RadioGroup, RadioRow } from '../../ui/radio-row';
import { Section } from '../../ui/section';
import { useToast } from '../../ui/toast';
import { PREFERENCE_LABELS } from './carrier-labels';
import { useSetCarrierPreference } from './carriers.queries';

const PREFERENCES = ['preferred', 'standard', 'blocked'] as const;

export function PreferencePicker({ carrier }: { carrier: Carrier }): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('change this');
  const mutation = useSetCarrierPreference(carrier.id);
  const selectedPreference = mutation.isPending ? mutation.variables : carrier.preference;

  function selectPreference(preference: CarrierPreference): void {
    if (mutation.isPending || preference === selectedPreference) return;
    mutation.mutate(preference, {
      onSuccess: () => toast.showSuccess(`Marked as ${PREFERENCE_LABELS[preference].label.toLowerCase()}`),
      onError: (error) => toast.showError(getErrorMessage(error)),
    });
  }

  return (
    <Section
      title="In your search results"
      footnote={offlineReason ?? 'This applies to your whole company. The carrier is not told.'}
    >
      <RadioGroup label="In your search results">
        {PREFERENCES.map((preference) => (
          <RadioRow
            key={preference}
            title={PREFERENCE_LABELS[preference].label}
            subtitle={PREFERENCE_LABELS[preference].description}
            isSelected={preference === selectedPreference}
            isDisabled={offlineReason !== undefined}
            onSelect={() => selectPreference(preference)}
          />
        ))}
      </RadioGroup>
    </Section>
  );
}
