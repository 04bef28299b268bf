import { Alert, Typography } from '@mui/material';
import { useSubmission } from '@rel/domain/client/forms';
import { enquirySchema } from '@rel/domain/schemas/buyer';
import type { ReactElement } from 'react';
import { BuyerNameWarning, NeedsFields, needsForm, toNeedsInput } from '../components/BuyerFields';
import { CheckboxField } from '../components/CheckboxField';
import { Field } from '../components/Field';
import { Form } from '../components/Form';
import { StandalonePage } from '../components/Page';
import { useApiMutation } from '../hooks/useApi';
import { useSchemaForm } from '../hooks/useSchemaForm';

const enquiryForm = enquirySchema.extend(needsForm.shape);

export function Enquiry(): ReactElement {
  const form = useSchemaForm(enquiryForm, { ...toNeedsInput(), phone: '', consent: false });
  const { control } = form;
  const enquire = useApiMutation('POST /enquiries');
  const submission = useSubmission(form, (body) => enquire.mutateAsync({ body }));
  return (
    <StandalonePage title="Find your home">
      {enquire.isSuccess ? (
        <Alert severity="success">Thank you. We have your enquiry.</Alert>
      ) : (
        <Form submission={submission} submitLabel="Send enquiry">
          <Typography color="textSecondary">
            Tell us what you are looking for, and we will call to arrange a visit to a RERA-registered
            project. Agents never see your number.
          </Typography>
          <Field control={control} name="first_name" label="First name" autoComplete="given-name" />
          <BuyerNameWarning control={control} />
          <Field control={control} name="phone" label="Mobile number" type="tel" autoComplete="tel" />
          <NeedsFields control={control} />
          <CheckboxField
            control={control}
            name="consent"
            label="You may contact me by phone and SMS about this enquiry"
          />
        </Form>
      )}
    </StandalonePage>
  );
}
