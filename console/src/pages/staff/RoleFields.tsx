import { Checkbox, FormControl, FormControlLabel, FormLabel } from '@mui/material';
import { listRoles, ROLE_LABELS, STAFF_ROLES, type StaffRole } from '@rel/domain/rules/roles';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { CheckboxField } from '../../components/CheckboxField';
import { useFieldLabel } from '../../hooks/useFieldLabel';

const DUTIES: Record<StaffRole, string> = {
  'pre-sales': 'calls buyers, books visits and decides own clients',
  dispatch: 'runs the live board, and manages agents, agencies and training',
  projects: 'adds, rates and verifies projects',
  finance: 'handles bookings and payouts, and reads PAN and bank numbers',
};

export function RoleFields<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactElement {
  const { field } = useController({ control, name: 'roles' as Path<Input> });
  useFieldLabel(control, 'roles', { label: 'Roles', format: (roles) => listRoles(roles as StaffRole[]) });
  const held: StaffRole[] = field.value;
  return (
    <FormControl component="fieldset">
      <FormLabel component="legend">Roles</FormLabel>
      {STAFF_ROLES.map((role) => (
        <FormControlLabel
          key={role}
          label={`${ROLE_LABELS[role]}: ${DUTIES[role]}`}
          control={
            <Checkbox
              checked={held.includes(role)}
              onChange={(_, ticked) =>
                field.onChange(STAFF_ROLES.filter((one) => (one === role ? ticked : held.includes(one))))
              }
            />
          }
        />
      ))}
      <CheckboxField
        control={control}
        name={'admin' as Path<Input>}
        label="Admin: manages staff and settings, and reads the log"
      />
    </FormControl>
  );
}
