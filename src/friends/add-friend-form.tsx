import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAction } from '@/api/use-call';
import { Button } from '@/components/button';
import { explain } from '@/components/explain';
import { codeKeyboard, Input } from '@/components/input';
import { showToast } from '@/components/toast';
import { callInputs } from '@domain/calls';
import { codeInLink } from '@domain/codes';

export function AddFriendForm({ initialCode }: { initialCode: string }): ReactNode {
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: initialCode },
    resolver: zodResolver(callInputs.addFriend),
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const addFriend = useAction('addFriend', {
    onSuccess: ({ displayName, status }) => {
      reset({ code: '' });
      Keyboard.dismiss();
      showToast(
        status === 'accepted'
          ? `You and ${displayName} are now friends.`
          : `Request sent to ${displayName}.`,
      );
    },
    onError: (error) => setError('code', { message: explain(error) }),
  });
  const submit = (): void => void handleSubmit((input) => addFriend.mutate(input))();

  return (
    <Input
      {...codeKeyboard}
      label="Add friend by code"
      placeholder="Their code"
      value={field.value}
      problem={fieldState.error?.message}
      onChangeText={(text) => field.onChange(codeInLink('friend', text) ?? text)}
      onSubmitEditing={submit}
      action={<Button icon="user-plus" label="Add" busy={addFriend.isPending} onPress={submit} />}
    />
  );
}
