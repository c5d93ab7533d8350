import { z } from 'zod';

/** In order of urgency. `problem`: the driver reported a problem that is still open. */
export const alertTypeSchema = z.enum(['problem', 'pickupMissed', 'late', 'silent']);
export type AlertType = z.infer<typeof alertTypeSchema>;
