import type { Role } from '@fleetbook/domain/companies/companies.schemas';
import type { ReactNode } from 'react';

import { RadioGroup, RadioRow } from '../../../ui/radio-row';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../company-labels';

interface RolePickerProps {
  roles: readonly Role[];
  value: Role;
  onChange: (role: Role) => void;
}

export function RolePicker({ roles, value, onChange }: RolePickerProps): ReactNode {
  return (
    <RadioGroup label="Role">
      {roles.map((role) => (
        <RadioRow
          key={role}
          title={ROLE_LABELS[role]}
          subtitle={ROLE_DESCRIPTIONS[role]}
          isSelected={role === value}
          onSelect={() => onChange(role)}
        />
      ))}
    </RadioGroup>
  );
}
