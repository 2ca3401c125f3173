import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSendMessage } from '@/hooks/messages/useMessages';
import { MAX_MESSAGE_LENGTH, messageFormSchema } from '@/schemas/messages';
import { getErrorMessage } from '@/services/api/errors';

/** Mount it to open it, so that each message starts with an empty form. */
export function MessageSheet({ poolId, onClose }: { poolId: string; onClose: () => void }) {
  const sendMessage = useSendMessage(poolId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { body: '' },
  });
  const submitMessage = handleSubmit((values) =>
    sendMessage.mutate(values, {
      onSuccess: onClose,
      onError: (error) => setError('body', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Message the pool"
      subtitle="Every member is notified. You can’t edit it afterwards."
      isBusy={sendMessage.isPending}
      hasUnsavedChanges={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="body"
        label="Message"
        isLabelHidden
        placeholder="What should everyone know?"
        characterLimit={MAX_MESSAGE_LENGTH}
        multiline
        autoFocus
      />
      <Button label="Send" icon="send" isLoading={sendMessage.isPending} onPress={submitMessage} />
    </Sheet>
  );
}
