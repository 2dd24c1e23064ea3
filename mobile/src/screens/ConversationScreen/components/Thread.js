import { useCallback, useMemo, useState } from 'react';
import { QueryState } from '../../../components/layout/QueryState';
import { PhotoViewer } from '../../../components/overlay/PhotoViewer';
import { useOutboxEntries } from '../../../outbox/outboxStore';
import { useCurrentUserId } from '../../../session/sessionStore';
import { buildThreadRows } from '../buildThreadRows';
import { useReadMarks } from '../useReadMarks';
import { EmptyThread } from './EmptyThread';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { ThreadRow } from './ThreadRow';
import { ThreadSkeleton } from './ThreadSkeleton';

const NO_MESSAGES = [];

export function Thread({ conversation, query }) {
  const userId = useCurrentUserId();
  const storedMessages = query.data?.items ?? NO_MESSAGES;
  const outboxEntries = useOutboxEntries(conversation.id);
  const firstUnreadId = useReadMarks(conversation.id, query);
  const [selection, setSelection] = useState(null);
  const [viewedPhotoId, setViewedPhotoId] = useState(null);

  const rows = useMemo(
    () => buildThreadRows({ storedMessages, outboxEntries, userId }),
    [storedMessages, outboxEntries, userId],
  );
  const photos = storedMessages.flatMap(({ photo }) => photo ?? []).reverse();

  const counterpartName = conversation.counterpart.displayName;
  const bookingStatus = conversation.booking?.status;
  const selectedRowKey = selection?.isVisible && selection.rowKey;
  const renderRow = useCallback(
    ({ item: { key, ...row } }) => (
      <ThreadRow
        {...row}
        rowKey={key}
        isFirstUnread={row.message.id === firstUnreadId}
        isSelected={key === selectedRowKey}
        counterpartName={counterpartName}
        bookingStatus={bookingStatus}
        onSelect={setSelection}
        onViewPhoto={setViewedPhotoId}
      />
    ),
    [firstUnreadId, selectedRowKey, counterpartName, bookingStatus],
  );

  if (rows.length === 0) {
    return (
      <QueryState query={query} skeleton={<ThreadSkeleton />}>
        {() => <EmptyThread conversationId={conversation.id} />}
      </QueryState>
    );
  }
  return (
    <>
      <MessageList rows={rows} query={query} renderRow={renderRow} />
      {selection && (
        <MessageActions
          {...selection}
          onClose={() => setSelection({ ...selection, isVisible: false })}
          onClosed={() => setSelection(null)}
        />
      )}
      <PhotoViewer
        photos={photos}
        index={viewedPhotoId && photos.findIndex(({ id }) => id === viewedPhotoId)}
        onClose={() => setViewedPhotoId(null)}
      />
    </>
  );
}
