import { ActivityIndicator, StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useUserQuery } from '@/hooks/auth/useUserQuery';

/** Shown while the app has a token but does not know yet whose it is. */
export function UserLoadingScreen() {
  const userQuery = useUserQuery();
  const spinner = <ActivityIndicator aria-label="Signing in" style={styles.spinner} />;

  return (
    <Screen>
      <QueryView query={userQuery} skeleton={spinner}>
        {() => spinner}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
