import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MessageList } from '@/components/messages/MessageList';
import { MessageSheet } from '@/components/messages/MessageSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formats } from '@/constants/formats';
import { usePool } from '@/hooks/pools/usePool';

export default function MessagesRoute() {
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  const pool = usePool(poolId).data;
  const isCommissioner = pool?.isCommissioner ?? false;
  const formatColor = pool && formats[pool.format].color;
  const [isWriting, setIsWriting] = useState(false);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Messages"
          subtitle={pool?.name}
          backdropColor={formatColor}
          onBack={router.back}
        />
      }
      footer={
        isCommissioner && (
          <Button
            label="Write a message"
            icon="create-outline"
            onPress={() => setIsWriting(true)}
          />
        )
      }
    >
      <MessageList poolId={poolId} isCommissioner={isCommissioner} formatColor={formatColor} />
      {isWriting && <MessageSheet poolId={poolId} onClose={() => setIsWriting(false)} />}
    </Screen>
  );
}
