import { router } from 'expo-router';

export function openRenewal(renewedPoolId: string): void {
  router.push({ pathname: '/create', params: { renewedPoolId } });
}
