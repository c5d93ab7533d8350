import { MAX_PROOF_PHOTO_COUNT, proofInputSchema } from '@fleetbook/domain/tracking/tracking.schemas';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { useAppForm } from '../../../ui/form/use-app-form';
import { FormScreen } from '../../../ui/screen/form-screen';
import { getJobIdentity, type Job, STORAGE_FAILURE } from '../job';
import { JobScreen } from '../job-screen';
import { useOutboxBanner } from '../outbox-banner';
import { useOwnerId, useTripRecorder } from '../use-trip-recorder';
import { PhotoPicker } from './photo-picker';
import type { ProofDraft } from './proof-draft';
import { SignaturePad } from './signature-pad';
import { useProofDraft } from './use-proof-draft';

export function ProofScreen(): ReactElement {
  return <JobScreen>{(job) => <ProofStep job={job} />}</JobScreen>;
}

function ProofStep({ job }: { job: Job }): ReactNode {
  const draft = useProofDraft(job);
  const isAtDropoff = job.status === 'atDropoff';

  useEffect(() => {
    if (!isAtDropoff) router.dismissTo(`/trips/${job.id}`);
  }, [isAtDropoff, job.id]);

  return draft && <ProofForm job={job} draft={draft} />;
}

function ProofForm({ job, draft }: { job: Job; draft: ProofDraft }): ReactElement {
  const { haptics } = useDependencies();
  const { outbox, recordStatus } = useTripRecorder();
  const ownerId = useOwnerId();
  const banner = useOutboxBanner();

  const form = useAppForm({
    defaultValues: draft.initialValues,
    schema: proofInputSchema,
    toInput: (values) => ({ ...values, signature: values.signature || undefined }),
    describeError: () => STORAGE_FAILURE,
    onSubmit: async (proof) => {
      await recordStatus(ownerId, getJobIdentity(job), 'delivered', proof);
      haptics.play('success');
      void outbox.flush();
      await draft.write(null);
    },
  });

  const values = useStore(form.store, (state) => state.values);
  useEffect(() => {
    // A full disk is reported on submit; the form itself keeps the values.
    draft.write(values).catch(() => undefined);
  }, [draft, values]);

  return (
    <form.AppForm>
      <FormScreen
        title="Proof of delivery"
        banner={banner}
        footer={
          <form.SubmitButton variant="driver" label="Delivered" isDisabled={job.status !== 'atDropoff'} />
        }
      >
        <form.AppField name="recipient">
          {(field) => (
            <field.TextField
              label="Received by"
              placeholder="Full name"
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
          )}
        </form.AppField>
        <form.AppField name="photoIds">
          {(field) => (
            <field.CustomField label="Photo or note">
              <PhotoPicker
                photoIds={field.state.value}
                maxCount={MAX_PROOF_PHOTO_COUNT}
                hint="The signed note or the unloaded goods"
                onChange={field.handleChange}
              />
            </field.CustomField>
          )}
        </form.AppField>
        <form.AppField name="note">
          {(field) => (
            <field.TextField
              label="Note"
              isLabelHidden
              multiline
              placeholder="Note, such as damage or missing pallets"
            />
          )}
        </form.AppField>
        <form.AppField name="signature">
          {(field) => (
            <field.CustomField label="Signature (optional)">
              <SignaturePad path={field.state.value} onChange={field.handleChange} />
            </field.CustomField>
          )}
        </form.AppField>
      </FormScreen>
    </form.AppForm>
  );
}
