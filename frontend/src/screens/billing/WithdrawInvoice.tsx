import type { Invoice } from '@rel/domain/api/billing';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Text } from '../../components/common/Text';
import { useApiMutation } from '../../hooks/useApi';
import { showSnackbar } from '../../stores/snackbar';

export function WithdrawInvoice({ invoice: { id, number } }: { invoice: Invoice }): ReactElement {
  const [asking, setAsking] = useState(false);
  const withdraw = useApiMutation('POST /invoices/{id}/withdraw');

  function confirm(): void {
    // A refusal may mean that it was approved meanwhile, which takes this dialog away.
    void withdraw
      .mutateAsync({ params: { id } })
      .then(
        () => showSnackbar(`Invoice ${number} withdrawn`),
        (error: Error) => showSnackbar(error.message),
      )
      .finally(() => setAsking(false));
  }

  return (
    <>
      <Button mode="text" label="Withdraw invoice" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Withdraw this invoice?"
          closeLabel="Keep it"
          onClose={() => setAsking(false)}
          confirm={{ label: 'Withdraw', onPress: confirm, busy: withdraw.isPending, needsNetwork: true }}
        >
          <Text>Invoice {number} will not be paid, and you can raise a new one.</Text>
        </Dialog>
      )}
    </>
  );
}
