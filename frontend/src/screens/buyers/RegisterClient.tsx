import { newRegistration } from '@rel/domain/api/buyers';
import { useSubmission } from '@rel/domain/client/forms';
import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import { istDay } from '@rel/domain/rules/ist';
import { toE164 } from '@rel/domain/rules/phone';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { ControlledField } from '../../components/common/ControlledField';
import { DayPicker } from '../../components/common/DayPicker';
import { Page } from '../../components/common/Page';
import { Text } from '../../components/common/Text';
import { HelperText } from '../../components/common/TextField';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { showSnackbar } from '../../stores/snackbar';
import { ProjectChooser } from './ProjectChooser';

const clientForm = newRegistration.extend({
  project_id: z.string().min(1, 'Choose a project'),
  expected_visit: z.string().min(1, 'Choose a day'),
});

export default function RegisterClient({ navigation, route }: ScreenProps<'RegisterClient'>): ReactElement {
  const form = useSchemaForm(clientForm, {
    buyer_name: '',
    buyer_phone: '',
    project_id: route.params?.project_id ?? '',
    expected_visit: '',
  });
  const { control } = form;
  const [name, phone] = form.watch(['buyer_name', 'buyer_phone']);
  const project = useController({ control, name: 'project_id' });
  const visit = useController({ control, name: 'expected_visit' });
  const register = useApiMutation('POST /registrations');
  const { submit, busy, failure } = useSubmission(form, (body) => register.mutateAsync({ body }));
  const now = useNow();
  const outcome = register.data?.state;

  // After the render that lifts the guard, or leaving would ask about what was just sent.
  useEffect(() => {
    if (!outcome) return;
    showSnackbar(
      outcome === 'pending' ? 'Sent to operations' : 'This client is already registered for this project',
    );
    navigation.popToTop();
    navigation.navigate('LeadsTab', { screen: 'LeadsList', params: { tab: 'own' }, pop: true });
  }, [outcome, navigation]);

  return (
    <Page>
      <Card title="Client" icon="account-outline">
        <ControlledField
          control={control}
          name="buyer_name"
          label="Client's name"
          warning={hiddenPhonesWarning(name, toE164(phone) ?? undefined)}
          autoCapitalize="words"
          autoComplete="off"
        />
        <ControlledField
          control={control}
          name="buyer_phone"
          label="Client's mobile number"
          inputMode="tel"
          autoComplete="off"
        />
      </Card>
      <Card title="Project" icon="office-building-outline">
        <ProjectChooser projectId={project.field.value} onChange={project.field.onChange} />
        <HelperText error={project.fieldState.error?.message} />
      </Card>
      <Card title="Expected visit" icon="calendar-outline">
        <DayPicker day={visit.field.value} firstDay={istDay(now)} onChange={visit.field.onChange} />
        <HelperText error={visit.fieldState.error?.message} />
      </Card>
      {/* A text field with an error takes the focus. The project's error can be out of view from here. */}
      {project.fieldState.invalid && <HelperText error="The project is missing. Choose one above" />}
      <ErrorCard failure={failure} />
      <Text tone="neutral">By submitting, you confirm that this client has agreed to be registered.</Text>
      <Button label="Submit" needsNetwork busy={busy} onPress={submit} />
      <LeaveGuard active={form.formState.isDirty && !outcome} />
    </Page>
  );
}
