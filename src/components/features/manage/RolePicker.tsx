import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ROLE_LABELS } from '@/constants/labels';
import { STAFF_ROLES, type StaffRole } from '@/schemas/staffMember';

const ROLE_SEGMENTS = STAFF_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  staff: 'Works the orders and marks items sold out.',
  manager: 'Also edits the menu, hours and team, and sees sales.',
};

type RolePickerProps = { value: StaffRole; onChange: (role: StaffRole) => void };

export function RolePicker({ value, onChange }: RolePickerProps): ReactNode {
  return (
    <Field label="Role" hint={ROLE_DESCRIPTIONS[value]}>
      <SegmentedControl
        label="Role"
        role="radio"
        segments={ROLE_SEGMENTS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
