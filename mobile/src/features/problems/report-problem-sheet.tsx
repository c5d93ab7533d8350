import {
  PROBLEM_LABELS,
  problemDetailsSchema,
  type ProblemDetails,
  type ProblemType,
} from '@fleetbook/domain/problems/problems.schemas';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useIsOffline } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { DISCARD_QUESTION } from '../../ui/form/discard-warning';
import { submitForm } from '../../ui/form/submit-button';
import { useAppForm } from '../../ui/form/use-app-form';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/screen/sheet';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { getJobIdentity, type Job, STORAGE_FAILURE } from '../trips/job';
import { PhotoPicker } from '../trips/proof/photo-picker';
import { useOwnerId, useTripRecorder } from '../trips/use-trip-recorder';
import { ProblemButtons } from './problem-buttons';

interface ProblemValues {
  type: ProblemType | null;
  note: string;
  photoIds: string[];
}

const EMPTY_VALUES: ProblemValues = { type: null, note: '', photoIds: [] };

/** A tap on a problem submits it, so the optional details come first. */
export function ReportProblemSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { dialogs, haptics, photos } = useDependencies();
  const { outbox, recordProblem } = useTripRecorder();
  const ownerId = useOwnerId();
  const toast = useToast();
  const isOffline = useIsOffline();
  const [hasDetailFields, setHasDetailFields] = useState(false);

  const recording = useMutation({
    mutationFn: (details: ProblemDetails) => recordProblem(ownerId, getJobIdentity(job), details),
    onSuccess: (_result, { type }) => {
      haptics.play('success');
      toast.showSuccess(`${PROBLEM_LABELS[type]} ${isOffline ? 'saved to send later' : 'reported'}`);
      void outbox.flush();
      onClose();
    },
  });
  const form = useAppForm({
    defaultValues: EMPTY_VALUES,
    schema: problemDetailsSchema,
    toInput: ({ type, note, photoIds }) => ({ type, note, photoId: photoIds[0] }),
    describeError: () => STORAGE_FAILURE,
    onSubmit: (details) => recording.mutateAsync(details),
  });

  function submitProblem(type: ProblemType): void {
    form.setFieldValue('type', type);
    submitForm(form);
  }

  async function confirmClose(): Promise<void> {
    const { note, photoIds } = form.state.values;
    const hasDetails = note.trim() !== '' || photoIds.length > 0;
    if (hasDetails && !(await dialogs.confirm(DISCARD_QUESTION))) return;
    onClose();
    await Promise.all(photoIds.map((photoId) => photos.deletePhoto(photoId)));
  }

  return (
    <form.AppForm>
      <Sheet
        isOpen
        title="Report a problem"
        subtitle={isOffline ? 'Sent once you are back online' : `To your office and ${job.shipperName}`}
        onClose={() => void confirmClose()}
      >
        {hasDetailFields ? (
          <>
            <form.AppField name="note">
              {(field) => (
                <field.TextField label="Note" isLabelHidden multiline placeholder="What happened?" />
              )}
            </form.AppField>
            <form.AppField name="photoIds">
              {(field) => (
                <PhotoPicker photoIds={field.state.value} maxCount={1} onChange={field.handleChange} />
              )}
            </form.AppField>
          </>
        ) : (
          <Button
            variant="text"
            size="small"
            icon={Plus}
            label="Add a note or photo first"
            onPress={() => setHasDetailFields(true)}
          />
        )}
        {recording.isError && (
          <Notice tone="danger" title={STORAGE_FAILURE.title} text={STORAGE_FAILURE.message} />
        )}
        <Text variant="label" tone="secondary">
          Tap the problem to send it
        </Text>
        <ProblemButtons isDisabled={recording.isPending || recording.isSuccess} onPress={submitProblem} />
      </Sheet>
    </form.AppForm>
  );
}
