import { randomUUID } from 'node:crypto';

import { sendProblemReport } from '@fleetbook/mobile/src/features/problems/problems.api';

import { getTimeAfter } from './factories';

export function buildProblemReport(server, overrides = {}) {
  const now = getTimeAfter(server, 0);
  return { id: randomUUID(), type: 'breakdown', at: now, sentAt: now, ...overrides };
}

export function reportProblem({ driver, delivery }, overrides = {}) {
  return sendProblemReport(driver, delivery.id, buildProblemReport(driver.server, overrides));
}
