import { NoticeListSkeleton } from '@/components/notifications/NoticeListSkeleton';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMessages } from '@/hooks/messages/useMessages';
import { useServerNow } from '@/hooks/useServerNow';

import { MessageCard } from './MessageCard';

type MessageListProps = { poolId: string; isCommissioner: boolean; formatColor?: string };

export function MessageList({ poolId, isCommissioner, formatColor }: MessageListProps) {
  const messages = useMessages(poolId);
  const now = useServerNow(60_000);

  return (
    <PagedList
      query={messages}
      skeleton={<NoticeListSkeleton label="Loading messages" />}
      emptyState={
        <EmptyState
          icon="megaphone-outline"
          title="No messages yet"
          message={
            isCommissioner
              ? 'What you write here reaches every member.'
              : 'When your commissioner writes to the pool, you’ll read it here.'
          }
        />
      }
      renderItem={(message) => (
        <MessageCard message={message} now={now} avatarColor={formatColor} />
      )}
    />
  );
}
