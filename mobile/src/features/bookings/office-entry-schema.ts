import { timestampSchema } from '@fleetbook/domain/common/common.schemas';
import { proofInputSchema } from '@fleetbook/domain/tracking/tracking.schemas';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

import type { Clock } from '../../ports/clock';

const { recipient, note } = proofInputSchema.shape;

/** The office has no photo, so its proof needs the note. */
const officeProofSchema = z.object({
  recipient,
  note: note.unwrap().min(1, 'Write how the delivery was confirmed'),
});

interface OfficeEntry {
  at: string;
  proof?: z.infer<typeof officeProofSchema>;
}

/** The server would move a time outside these bounds to the nearest one, so the form asks for a correction. */
export function createOfficeEntrySchema(
  clock: Clock,
  previousStatusAt: string | undefined,
): z.ZodType<OfficeEntry> {
  return z.object({
    at: timestampSchema
      .refine((at) => new Date(at) <= clock.now(), 'Choose a time that has passed')
      .refine(
        (at) => previousStatusAt === undefined || new Date(at) >= startOfMinute(previousStatusAt),
        'Choose a time after the previous status',
      ),
    proof: officeProofSchema.optional(),
  });
}
