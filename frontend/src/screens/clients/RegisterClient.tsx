import { newRegistration } from '@rel/domain/api/buyers';
import { useSubmission } from '@rel/domain/client/forms';
import { istDay } from '@rel/domain/rules/ist';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Action } from '../../components/common/Action';
import { FailureCard } from '../../components/common/Callout';
import { DayPicker } from '../../components/common/DayPicker';
import { Field } from '../../components/common/Field';
import { FieldNote } from '../../components/common/TextBox';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useApiMutation, useNow } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { say } from '../../stores/snacks';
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
  const project = useController({ control, name: 'project_id' });
  const visit = useController({ control, name: 'expected_visit' });
  const register = useApiMutation('POST /registrations', ['GET /registrations']);
  const { submit, busy, failure } = useSubmission(form, (body) => register.mutateAsync({ body }));
  const now = useNow();
  const outcome = register.data?.state;

  // After the render that lifts the guard, or leaving would ask about what was just sent.
  useEffect(() => {
    if (!outcome) return;
    say(outcome === 'pending' ? 'Sent to operations' : 'This client is already registered for this project');
    navigation.popToTop();
    navigation.navigate('LeadsTab', { screen: 'LeadsList', params: { tab: 'own' }, pop: true });
  }, [outcome, navigation]);

  return (
    <Page>
      <Panel title="Client" icon="account-outline">
        <Field
          control={control}
          name="buyer_name"
          label="Client's name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <Field
          control={control}
          name="buyer_phone"
          label="Client's mobile number"
          inputMode="tel"
          autoComplete="off"
        />
      </Panel>
      <Panel title="Project" icon="office-building-outline">
        <ProjectChooser projectId={project.field.value} onChange={project.field.onChange} />
        <FieldNote error={project.fieldState.error?.message} />
      </Panel>
      <Panel title="Expected visit" icon="calendar-outline">
        <DayPicker day={visit.field.value} firstDay={istDay(now)} onChange={visit.field.onChange} />
        <FieldNote error={visit.fieldState.error?.message} />
      </Panel>
      {/* A text field with an error takes the focus. The project's error can be out of view from here. */}
      {project.fieldState.invalid && <FieldNote error="The project is missing. Choose one above" />}
      <FailureCard failure={failure} />
      <Words tone="neutral">By submitting, you confirm that this client has agreed to be registered.</Words>
      <Action label="Submit" needsNetwork busy={busy} onPress={submit} />
      <LeaveGuard active={form.formState.isDirty && !outcome} />
    </Page>
  );
}
