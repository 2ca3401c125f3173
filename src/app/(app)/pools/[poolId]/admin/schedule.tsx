import { ScheduleScreen } from '@/components/schedule/games/ScheduleScreen';

export default function ScheduleRoute() {
  return <ScheduleScreen />;
}
