import { SpreadsScreen } from '@/components/admin/spreads/SpreadsScreen';

export default function SpreadsRoute() {
  return <SpreadsScreen />;
}
