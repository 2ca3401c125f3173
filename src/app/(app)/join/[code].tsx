import { useLocalSearchParams } from 'expo-router';

import { JoinScreen } from '@/components/invites/JoinScreen';
import { parseInviteCode } from '@/utils/invites';

export default function InviteLinkRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinScreen key={code} initialCode={parseInviteCode(code)} />;
}
