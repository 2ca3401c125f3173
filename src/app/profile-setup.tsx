import { AuthScreen } from '@/components/auth/AuthScreen';
import { ProfileSetupForm } from '@/components/auth/ProfileSetupForm';

export default function ProfileSetupRoute() {
  return (
    <AuthScreen>
      <ProfileSetupForm />
    </AuthScreen>
  );
}
