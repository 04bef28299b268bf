import type { Agent } from '@rel/domain/schemas/agent';
import { type ComponentType, type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Page } from '../../../components/common/Page';
import { QueryView } from '../../../components/common/QueryView';
import { useApiQuery } from '../../../hooks/useApi';
import { useMe } from '../../../hooks/useMe';
import { usePalette } from '../../../hooks/usePalette';
import { DeleteAccount } from './DeleteAccount';
import { EditBank } from './EditBank';
import { EditDetails } from './EditDetails';
import { NotificationSwitches } from './NotificationSwitches';
import { SignOut } from './SignOut';

interface DialogButtonProps {
  label: string;
  me: Agent;
  dialog: ComponentType<{ me: Agent; onClose(): void }>;
  color?: string;
}

function DialogButton({ label, me, dialog: Dialog, color }: DialogButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const appearance = color ? ({ mode: 'text', textColor: color } as const) : ({ mode: 'outlined' } as const);
  return (
    <>
      <Button label={label} {...appearance} onPress={() => setOpen(true)} />
      {open && <Dialog me={me} onClose={() => setOpen(false)} />}
    </>
  );
}

function formatAgency({ agency_id, agency_name, agency_admin }: Agent): string {
  if (!agency_name) return 'None';
  return `${agency_name} (${agency_admin ? 'admin' : agency_id ? 'member' : 'awaiting approval'})`;
}

export default function Profile(): ReactElement {
  const query = useMe();
  const regulatorId = useApiQuery('GET /platform', {}, { offline: true }).data?.regulator_agent_id;
  const { errorText } = usePalette();
  return (
    <Page onRefresh={query.refetch}>
      <QueryView query={query}>
        {(me) => (
          <>
            <Card title="About you" icon="account-outline">
              <DetailRow label="Name">{me.name}</DetailRow>
              <DetailRow label="Phone">{me.phone}</DetailRow>
              <DetailRow label="City">{me.city}</DetailRow>
              <DetailRow label="Agency">{formatAgency(me)}</DetailRow>
              <DetailRow label="Preferred areas">{me.areas.join(', ') || 'None'}</DetailRow>
              {regulatorId ? <DetailRow label="Platform's RERA number">{regulatorId}</DetailRow> : null}
              <DialogButton label="Edit details" me={me} dialog={EditDetails} />
            </Card>
            <Card title="For your payouts" icon="bank-outline">
              <DetailRow label="PAN">{me.pan}</DetailRow>
              <DetailRow label="IFSC">{me.bank_ifsc}</DetailRow>
              <DetailRow label="Account number">{me.bank_account}</DetailRow>
              <DialogButton label="Change payout details" me={me} dialog={EditBank} />
            </Card>
            <NotificationSwitches muted={me.muted_kinds} />
            <SignOut />
            <DialogButton label="Delete account" me={me} dialog={DeleteAccount} color={errorText} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
