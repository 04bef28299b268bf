import { AppBar, Button, Divider, Link, Stack, TextField, Toolbar, Typography } from '@mui/material';
import type { BuyerVisit } from '@rel/domain/api/visits';
import type { Draft } from '@rel/domain/client/drafts';
import { CHAT_DISCLOSURE } from '@rel/domain/rules/leadWork';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChatLog } from '../components/ChatLog';
import { FormDialogButton } from '../components/FormDialogButton';
import { HiddenPhonesWarning } from '../components/HiddenPhonesWarning';
import { QueryState } from '../components/QueryState';
import { StandalonePage } from '../components/Page';
import { PrivacyLink } from './Privacy';
import { useBuyerChat } from './useBuyerChat';
import { VisitDetails } from './VisitDetails';
import { VisitRequests } from './VisitRequests';

const NO_FIELDS = z.object({});

function Composer({ draft }: { draft: Draft }): ReactElement {
  return (
    <>
      <Stack direction="row" sx={{ gap: 1, alignItems: 'flex-start' }}>
        <TextField
          label="Message"
          fullWidth
          multiline
          maxRows={5}
          value={draft.text}
          onChange={({ target }) => draft.setText(target.value)}
          error={Boolean(draft.error)}
          helperText={draft.error}
        />
        <Button
          variant="contained"
          loading={draft.busy}
          onClick={draft.submit}
          sx={{ height: 56, flexShrink: 0 }}
        >
          Send
        </Button>
      </Stack>
      <HiddenPhonesWarning text={draft.text} />
    </>
  );
}

function Operator({
  legal_name,
  regulator_agent_id,
  operations_phone,
}: BuyerVisit['platform']): ReactElement {
  return (
    <Stack component="footer" sx={{ gap: 0.5, overflowWrap: 'anywhere' }}>
      {operations_phone && (
        <Typography>
          Need help? Call us on <Link href={`tel:${operations_phone}`}>{operations_phone}</Link>
        </Typography>
      )}
      {legal_name && (
        <Typography variant="body2" color="textSecondary">
          Real Estate Lead is run by {legal_name}, RERA agent number {regulator_agent_id}.
        </Typography>
      )}
    </Stack>
  );
}

function VisitPage(): ReactElement {
  const { visit, thread, draft, expired, ask, withdraw, withdrawn } = useBuyerChat();
  if (withdrawn)
    return (
      <StandalonePage title="We will not contact you again">
        <Typography>Your visits are cancelled, and our calls and texts have stopped.</Typography>
      </StandalonePage>
    );
  if (expired)
    return (
      <StandalonePage title="This link no longer works">
        <Typography>If your visit is still on, use the link in our latest SMS.</Typography>
      </StandalonePage>
    );
  return (
    <StandalonePage title={visit.data ? `Your visit to ${visit.data.project_name}` : 'Your visit'}>
      {/* The message list already shows a connection error, so this one is hidden. */}
      <QueryState query={visit.data ? { ...visit, error: null } : visit}>
        {(loaded) => (
          <>
            <VisitDetails visit={loaded} />
            {(loaded.state === 'planned' || loaded.state === 'finding_agent') && (
              <VisitRequests sent={loaded.buyer_request} ask={ask} />
            )}
            <Divider />
            <Typography component="h2" sx={{ fontWeight: 700 }}>
              Chat with your agent
            </Typography>
            <Typography variant="body2" color="textSecondary" role="note">
              {CHAT_DISCLOSURE}
            </Typography>
            <ChatLog thread={thread} side="buyer" buyerName="You" now={loaded.server_time} />
            {loaded.agent_first_name && <Composer draft={draft} />}
            <Divider />
            <Operator {...loaded.platform} />
            <Stack
              direction="row"
              sx={{ gap: 2, justifyContent: 'space-between', alignItems: 'center', flexWrap: 'wrap' }}
            >
              <PrivacyLink />
              <FormDialogButton
                label="Stop contacting me"
                title="Withdraw your consent?"
                submitLabel="Withdraw consent"
                successMessage="Consent withdrawn"
                button={{ variant: 'text' }}
                schema={NO_FIELDS}
                defaults={{}}
                send={withdraw}
              >
                {() => (
                  <Typography>
                    This cancels all your visits with us, and ends our calls and texts. This page then stops
                    working.
                  </Typography>
                )}
              </FormDialogButton>
            </Stack>
          </>
        )}
      </QueryState>
    </StandalonePage>
  );
}

export function BuyerChat(): ReactElement {
  return (
    <>
      <AppBar position="static" elevation={0}>
        <Toolbar>
          <Typography variant="h6" component="p" sx={{ fontWeight: 700 }}>
            Real Estate Lead
          </Typography>
        </Toolbar>
      </AppBar>
      <VisitPage />
    </>
  );
}
