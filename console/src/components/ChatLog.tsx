import { Box, Button, Link, Stack, Typography } from '@mui/material';
import type { Pages } from '@rel/domain/client/queries';
import { type Instant, formatIstDateTime } from '@rel/domain/rules/ist';
import type { Message } from '@rel/domain/schemas/leadWork';
import type { ReactElement, ReactNode } from 'react';
import { usePalette } from '../hooks/usePalette';
import { ProjectCardMessage } from './ProjectCardMessage';
import { QueryState } from './QueryState';

interface ChatLogProps {
  thread: Pages<Message>;
  /** Whose messages are aligned to the right. */
  side: Message['sender'];
  buyerName: string;
  now: Instant;
}

/** A web address, less the punctuation that ends its sentence. */
const WEB_ADDRESS = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"])/i;

function withLinks(text: string): ReactNode[] {
  return text.split(WEB_ADDRESS).map((part, index) =>
    index % 2 ? (
      <Link key={index} href={part} target="_blank" rel="noopener noreferrer" sx={{ color: 'inherit' }}>
        {part}
      </Link>
    ) : (
      part
    ),
  );
}

export function ChatLog({ thread, side, buyerName, now }: ChatLogProps): ReactElement {
  const { primaryTint, variant } = usePalette();
  return (
    <QueryState query={thread}>
      {() => (
        // Reversed, so that it opens at the newest message and stays there as more arrive.
        <Box
          role="log"
          aria-label="Messages"
          tabIndex={0}
          sx={{ display: 'flex', flexDirection: 'column-reverse', maxHeight: '50vh', overflowY: 'auto' }}
        >
          <Stack sx={{ gap: 1 }}>
            {!thread.items.length && <Typography color="textSecondary">No messages yet.</Typography>}
            {thread.hasNextPage && (
              <Button loading={thread.isFetchingNextPage} onClick={() => void thread.fetchNextPage()}>
                Show earlier messages
              </Button>
            )}
            {[...thread.items].reverse().map(({ id, sender, agent_name, text, project, created_at }) => (
              <Box
                key={id}
                sx={{
                  alignSelf: sender === side ? 'flex-end' : 'flex-start',
                  bgcolor: sender === side ? primaryTint : variant,
                  maxWidth: project ? 400 : '85%',
                  width: project ? '100%' : undefined,
                  borderRadius: 2,
                  px: 1.5,
                  py: 1,
                }}
              >
                {project ? (
                  <ProjectCardMessage card={project} />
                ) : (
                  <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
                    {withLinks(text)}
                  </Typography>
                )}
                <Typography variant="caption" color="textSecondary">
                  {sender === 'buyer' ? buyerName : (agent_name ?? 'Agent')} ·{' '}
                  {formatIstDateTime(created_at, now)}
                </Typography>
              </Box>
            ))}
          </Stack>
        </Box>
      )}
    </QueryState>
  );
}
