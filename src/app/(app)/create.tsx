import { CreatePoolScreen } from '@/components/createPool/CreatePoolScreen';

export default function CreatePoolRoute() {
  return <CreatePoolScreen />;
}
