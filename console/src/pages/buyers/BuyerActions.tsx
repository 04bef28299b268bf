import type { BuyerDetail } from '@rel/domain/api/buyers';
import { deskNote } from '@rel/domain/schemas/enquiry';
import { phone } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Watch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { BuyerNameWarning, NeedsFields, needsForm, toNeedsInput } from '../../components/BuyerFields';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { HiddenPhonesWarning } from '../../components/HiddenPhonesWarning';
import { ReasonDialogButton } from '../../components/ReasonDialogButton';
import { useApiMutation } from '../../hooks/useApi';
import { NextBuyerButton } from './Calling';

const editForm = needsForm.extend({ phone, handover_note: deskNote });
const NO_FIELDS = z.object({});

function EditBuyer({ buyer }: { buyer: BuyerDetail }): ReactElement {
  const edit = useApiMutation('PUT /ops/buyers/{id}');
  return (
    <EditDialogButton
      title="Edit buyer"
      successMessage="Buyer saved"
      schema={editForm}
      record={buyer}
      toInput={(record) => ({
        ...toNeedsInput(record),
        phone: record.phone,
        handover_note: record.handover_note ?? '',
      })}
      send={(body) => edit.mutateAsync({ params: { id: buyer.id }, body })}
    >
      {(control) => (
        <>
          <Field control={control} name="first_name" label="First name" />
          <BuyerNameWarning control={control} />
          <Field control={control} name="phone" label="Mobile number" type="tel" />
          <NeedsFields control={control} />
          <Field
            control={control}
            name="handover_note"
            label="Handover note"
            helperText="The agent reads this"
            multiline
          />
          <Watch
            control={control}
            name="handover_note"
            render={(text) => <HiddenPhonesWarning text={text} knownPhone={buyer.phone} />}
          />
        </>
      )}
    </EditDialogButton>
  );
}

export function BuyerActions({ buyer }: { buyer: BuyerDetail }): ReactElement {
  const params = { id: buyer.id };
  const qualify = useApiMutation('POST /ops/buyers/{id}/qualify');
  const setAside = useApiMutation('POST /ops/buyers/{id}/set-aside');
  const allowCalls = useApiMutation('POST /ops/buyers/{id}/allow-calls');
  const erase = useApiMutation('DELETE /ops/buyers/{id}');
  const navigate = useNavigate();
  return (
    <>
      <FormDialogButton
        label="Erase"
        title={`Erase ${buyer.first_name}?`}
        successMessage="Buyer erased"
        button={{ color: 'error', variant: 'text' }}
        schema={NO_FIELDS}
        defaults={{}}
        send={() => erase.mutateAsync({ params }).then(() => navigate('/buyers'))}
      >
        {() =>
          'Their name, phone, notes, chat and agreement go for good, also where an agent registered this phone. Figures and invoices stay, without a name. A wish not to be called is forgotten too.'
        }
      </FormDialogButton>
      {buyer.state !== 'set_aside' && (
        <ReasonDialogButton
          label="Set aside"
          consequence="No new visit can be booked until they are qualified. Visits that are booked stay."
          successMessage="Buyer set aside"
          send={(body) => setAside.mutateAsync({ params, body })}
        />
      )}
      <EditBuyer buyer={buyer} />
      {buyer.do_not_call && (
        <FormDialogButton
          label="Allow calls"
          successMessage="The buyer is among the new again"
          schema={NO_FIELDS}
          defaults={{}}
          send={() => allowCalls.mutateAsync({ params })}
        >
          {() => 'Do this only if the buyer has asked to be contacted again.'}
        </FormDialogButton>
      )}
      {buyer.state !== 'qualified' && !buyer.do_not_call && (
        <ActionButton
          label="Qualify"
          successMessage="Buyer qualified"
          run={() => qualify.mutateAsync({ params })}
        />
      )}
      <NextBuyerButton from={buyer.id} />
    </>
  );
}
