import type { Agent } from '@rel/domain/schemas/agent';
import { type ComponentType, type ReactElement, useState } from 'react';
import { Action } from '../../components/common/Action';
import { Fact } from '../../components/common/Fact';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { useApiQuery } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { usePalette } from '../../hooks/usePalette';
import { DeleteAccount } from './DeleteAccount';
import { EditBank } from './EditBank';
import { EditDetails } from './EditDetails';
import { NoticeChoices } from './NoticeChoices';
import { SignOut } from './SignOut';

interface OpenerProps {
  label: string;
  me: Agent;
  dialog: ComponentType<{ me: Agent; onClose(): void }>;
  color?: string;
}

function Opener({ label, me, dialog: Dialog, color }: OpenerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const look = color ? ({ mode: 'text', textColor: color } as const) : ({ mode: 'outlined' } as const);
  return (
    <>
      <Action label={label} {...look} onPress={() => setOpen(true)} />
      {open && <Dialog me={me} onClose={() => setOpen(false)} />}
    </>
  );
}

function agencyInWords({ agency_id, agency_name, agency_admin }: Agent): string {
  if (!agency_name) return 'None';
  return `${agency_name} (${agency_admin ? 'admin' : agency_id ? 'member' : 'awaiting approval'})`;
}

export default function Profile(): ReactElement {
  const query = useMe();
  const regulatorId = useApiQuery('GET /platform', {}, { offline: true }).data?.regulator_agent_id;
  const { errorText } = usePalette();
  return (
    <Page onRefresh={query.refetch}>
      <Loaded query={query}>
        {(me) => (
          <>
            <Panel title="About you" icon="account-outline">
              <Fact label="Name">{me.name}</Fact>
              <Fact label="Phone">{me.phone}</Fact>
              <Fact label="City">{me.city}</Fact>
              <Fact label="Agency">{agencyInWords(me)}</Fact>
              <Fact label="Preferred areas">{me.areas.join(', ') || 'None'}</Fact>
              {regulatorId ? <Fact label="Platform's RERA number">{regulatorId}</Fact> : null}
              <Opener label="Edit details" me={me} dialog={EditDetails} />
            </Panel>
            <Panel title="For your payouts" icon="bank-outline">
              <Fact label="PAN">{me.pan}</Fact>
              <Fact label="IFSC">{me.bank_ifsc}</Fact>
              <Fact label="Account number">{me.bank_account}</Fact>
              <Opener label="Change payout details" me={me} dialog={EditBank} />
            </Panel>
            <NoticeChoices muted={me.muted_kinds} />
            <SignOut />
            <Opener label="Delete account" me={me} dialog={DeleteAccount} color={errorText} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
