import { Alert, Typography } from '@mui/material';
import { useSubmission } from '@rel/domain/client/forms';
import { enquirySchema } from '@rel/domain/schemas/buyer';
import { ORIGIN_LENGTHS } from '@rel/domain/schemas/enquiry';
import type { ReactElement } from 'react';
import { BuyerNameWarning, NeedsFields, needsForm, toNeedsInput } from '../components/BuyerFields';
import { CheckboxField } from '../components/CheckboxField';
import { Field } from '../components/Field';
import { Form } from '../components/Form';
import { StandalonePage } from '../components/Page';
import { useApiMutation } from '../hooks/useApi';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { PrivacyLink } from './Privacy';

const enquiryForm = enquirySchema.extend(needsForm.shape);

/** From a link such as /enquiry?source=hoarding or ?utm_source=google. A bad value must not cost the enquiry. */
function fromLink(name: keyof typeof ORIGIN_LENGTHS): string | undefined {
  const query = new URLSearchParams(location.search);
  const value = (query.get(name) || query.get(`utm_${name}`))?.slice(0, ORIGIN_LENGTHS[name]);
  return enquirySchema.shape[name].safeParse(value).data;
}

export function Enquiry(): ReactElement {
  const form = useSchemaForm(enquiryForm, { ...toNeedsInput(), phone: '', consent: false });
  const { control } = form;
  const enquire = useApiMutation('POST /enquiries');
  const submission = useSubmission(form, (body) =>
    enquire.mutateAsync({ body: { ...body, source: fromLink('source'), campaign: fromLink('campaign') } }),
  );
  return (
    <StandalonePage title="Find your home">
      {enquire.isSuccess ? (
        <Alert severity="success">Thank you. We have your enquiry.</Alert>
      ) : (
        <Form submission={submission} submitLabel="Send enquiry">
          <Typography color="textSecondary">
            Tell us what you are looking for, and we will call to arrange a visit to a RERA-registered
            project. Only your mobile number is required, and agents never see it.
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
      <PrivacyLink />
    </StandalonePage>
  );
}
