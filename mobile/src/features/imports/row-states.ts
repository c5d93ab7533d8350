import type { ImportRowState } from '@fleetbook/domain/imports/imports.schemas';

import type { Tone } from '../../ui/theme';

export const APPEARANCE_BY_STATE: Record<ImportRowState, { label: string; tone: Tone }> = {
  unchecked: { label: 'Not checked', tone: 'neutral' },
  ready: { label: 'Ready', tone: 'success' },
  problem: { label: 'To fix', tone: 'danger' },
  duplicate: { label: 'Already imported', tone: 'neutral' },
};
