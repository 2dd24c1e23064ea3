import { Box, Button, Stack, Typography } from '@mui/material';
import { BOOKING_EVENT_TITLES } from '@stowhood/domain/messages';
import { useState } from 'react';
import { useCursorList } from '../api/useCursorList';
import { formatDateTime } from './formats';
import { getMemberName } from './MemberLink';
import { Panel } from './Panel';
import { PhotoGallery } from './PhotoGallery';
import { QueryState } from './QueryState';
import { ShowMoreButton } from './ShowMoreButton';
import { StatusChip } from './StatusChip';

const MESSAGES_AFTER_REPORTED = 3;

/** The first of `members` is on the left. With a `reportedSequence` it opens at that message. */
export function ConversationPanel({ conversationId, members, reportedSequence }) {
  const [lastSequence, setLastSequence] = useState(
    reportedSequence ? reportedSequence + MESSAGES_AFTER_REPORTED : null,
  );
  const { query, rows } = useCursorList(
    `conversations/${conversationId}/messages`,
    {},
    // Every read is audited, so it is not repeated in the background.
    {
      staleTime: 'static',
      gcTime: 0,
      queryKey: ['conversations', conversationId, lastSequence],
      initialPageParam: lastSequence,
    },
  );

  return (
    <Panel title="Conversation">
      <QueryState query={query}>
        {() => (
          <Stack
            direction="column-reverse"
            gap={1.5}
            tabIndex={0}
            sx={{ maxHeight: 480, overflowY: 'auto' }}
          >
            {rows[0]?.sequence === lastSequence && (
              <Button onClick={() => setLastSequence(null)}>Go to the latest message</Button>
            )}
            {rows.map((message) => (
              <Message
                key={message.id}
                message={message}
                members={members}
                isReported={message.sequence === reportedSequence}
              />
            ))}
            <ShowMoreButton query={query} label="Show earlier messages" />
          </Stack>
        )}
      </QueryState>
    </Panel>
  );
}

function Message({
  message: { senderId, bookingStatus, body, photo, sentAt },
  members,
  isReported,
}) {
  if (bookingStatus) {
    return (
      <Typography variant="body2" color="textSecondary" align="center">
        {[BOOKING_EVENT_TITLES[bookingStatus], body, formatDateTime(sentAt)]
          .filter(Boolean)
          .join(' · ')}
      </Typography>
    );
  }

  const isLeft = senderId === members[0].id;
  const bubbleColor = isLeft ? 'tokens.inset' : 'tokens.accentTint';
  return (
    <Stack gap={0.5} alignItems={isLeft ? 'flex-start' : 'flex-end'}>
      <Typography variant="caption" color="textSecondary">
        {getMemberName(members[isLeft ? 0 : 1])} · {formatDateTime(sentAt)}
      </Typography>
      {photo && (
        <Box width={200}>
          <PhotoGallery photos={[photo]} label="Chat photo" />
        </Box>
      )}
      {body && (
        <Typography
          whiteSpace="pre-wrap"
          sx={{
            maxWidth: '85%',
            px: 1.5,
            py: 1,
            borderRadius: '14px',
            border: isReported ? 1 : 0,
            borderColor: 'tokens.bad',
            bgcolor: isReported ? 'tokens.badTint' : bubbleColor,
          }}
        >
          {body}
        </Typography>
      )}
      {isReported && <StatusChip label="Reported message" tone="bad" />}
    </Stack>
  );
}
