import { Button } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  onRetry: () => void;
  title?: string;
  message?: string;
  isRetrying?: boolean;
};

export function ErrorState({
  onRetry,
  title = 'Couldn’t load this',
  message = 'Check your connection and try again.',
  isRetrying,
}: ErrorStateProps) {
  return (
    <EmptyState icon="cloud-offline-outline" title={title} message={message}>
      <Button
        label="Try again"
        variant="outlined"
        icon="refresh"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
