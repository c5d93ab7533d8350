import { randomUUID } from 'node:crypto';

import { buildProblemReport, reportProblem } from '../../../support/server/alert-factories';
import { createAssignedJob } from '../../../support/server/factories';
import { BOTH_OFFICES } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'POST /v1/deliveries/:id/problems': {
    allowed: ['driver'],
    // A photo id is unique within its delivery only.
    sharedIdFields: ['photoId'],
    createRequest: async (parties) => ({
      params: { id: (await createAssignedJob(parties.server, parties)).delivery.id },
      body: buildProblemReport(parties.server, { note: 'Flat tyre.', photoId: randomUUID() }),
    }),
  },
  'POST /v1/deliveries/:id/resolve-problems': {
    allowed: BOTH_OFFICES,
    createRequest: async (parties) => {
      const job = await createAssignedJob(parties.server, parties);
      await reportProblem(job);
      return { params: { id: job.delivery.id } };
    },
  },
};
