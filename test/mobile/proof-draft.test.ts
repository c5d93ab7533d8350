import { openProofDraft } from '@fleetbook/mobile/src/features/trips/proof/proof-draft';

import { createFakeDependencies } from '../../dev/fakes/mobile/fake-dependencies';

async function createDraftWithPhoto() {
  const dependencies = createFakeDependencies();
  const { photoId } = await dependencies.photos.addPhoto('camera');
  const draft = await openProofDraft(dependencies, 'marek', 'first-job');
  await draft.write({ recipient: 'J. Weber', photoIds: [photoId], note: '', signature: '' });
  return { dependencies, photoId };
}

test("starts the next job's proof empty", async () => {
  const { dependencies } = await createDraftWithPhoto();

  const { initialValues } = await openProofDraft(dependencies, 'marek', 'second-job');

  expect(initialValues).toMatchObject({ recipient: '', photoIds: [] });
});

test("deletes an abandoned draft's photo when the next job's proof opens", async () => {
  const { dependencies, photoId } = await createDraftWithPhoto();

  await openProofDraft(dependencies, 'marek', 'second-job');

  expect(await dependencies.photos.hasPhoto(photoId)).toBe(false);
});

test("keeps an earlier draft's photo that the outbox has yet to send", async () => {
  const { dependencies, photoId } = await createDraftWithPhoto();
  await dependencies.outboxStore.append('marek', [
    { kind: 'photo', deliveryId: 'first-job', jobName: 'D-1042', photoId },
  ]);

  await openProofDraft(dependencies, 'marek', 'second-job');

  expect(await dependencies.photos.hasPhoto(photoId)).toBe(true);
});

test("deletes an abandoned draft's photo while a problem's photo of that job is unsent", async () => {
  const { dependencies, photoId } = await createDraftWithPhoto();
  await dependencies.outboxStore.append('marek', [
    { kind: 'photo', deliveryId: 'first-job', jobName: 'D-1042', photoId: 'problem-photo' },
  ]);

  await openProofDraft(dependencies, 'marek', 'second-job');

  expect(await dependencies.photos.hasPhoto(photoId)).toBe(false);
});

test("does not show one driver's draft to the next driver on the phone", async () => {
  const { dependencies } = await createDraftWithPhoto();

  const { initialValues } = await openProofDraft(dependencies, 'olena', 'first-job');

  expect(initialValues.recipient).toBe('');
});
