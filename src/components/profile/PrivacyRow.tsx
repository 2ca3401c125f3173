import { Linking } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/contexts/ServicesContext';

export function PrivacyRow() {
  const { http } = useServices();
  const toast = useToast();

  function openPrivacyPage() {
    Linking.openURL(http.getUri({ url: '/privacy' })).catch(() =>
      toast.showError('Couldn’t open your browser.'),
    );
  }

  return <ListRow icon="shield-checkmark-outline" title="Privacy" onPress={openPrivacyPage} />;
}
