import { Alert, Button, Stack, TextField, Typography } from '@mui/material';
import { formatSlot } from '@rel/domain/rules/ist';
import { CHAT_DISCLOSURE } from '@rel/domain/rules/leadWork';
import type { ReactElement } from 'react';
import { ChatLog } from '../components/ChatLog';
import { HiddenPhonesWarning } from '../components/HiddenPhonesWarning';
import { QueryState } from '../components/QueryState';
import { StandalonePage } from '../components/Page';
import { useBuyerChat } from './useBuyerChat';

export function BuyerChat(): ReactElement {
  const { visit, thread, draft, expired } = useBuyerChat();
  if (expired)
    return (
      <StandalonePage title="This link no longer works">
        <Typography>If your visit is still on, use the link in our latest SMS.</Typography>
      </StandalonePage>
    );
  return (
    <StandalonePage title="Chat with your agent">
      {/* The message list already shows a connection error, so this one is hidden. */}
      <QueryState query={visit.data ? { ...visit, error: null } : visit}>
        {(loaded) => (
          <>
            <Typography sx={{ overflowWrap: 'anywhere' }}>
              Your visit to <strong>{loaded.project_name}</strong>, {loaded.locality}:{' '}
              {formatSlot(loaded, loaded.server_time)}
            </Typography>
            <Alert severity="info" role="note">
              {CHAT_DISCLOSURE}
            </Alert>
            <ChatLog
              thread={thread}
              side="buyer"
              names={{ buyer: 'You', agent: 'Agent' }}
              now={loaded.server_time}
            />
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
        )}
      </QueryState>
    </StandalonePage>
  );
}
