import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAction } from '@/api/use-call';
import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/callout';
import { explain } from '@/components/explain';
import { codeKeyboard, Input } from '@/components/input';
import { Page } from '@/components/page';
import { Question } from '@/components/question';
import { TopBar } from '@/components/top-bar';
import { callInputs, type CallInput } from '@domain/calls';
import { codeInLink } from '@domain/codes';

export function JoinScreen(): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(callInputs.previewPlan),
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const check = useAction('previewPlan', {
    onError: (error) => setError('code', { message: explain(error) }),
  });

  // Checking here keeps a mistyped code in its field, ready to be corrected.
  function findPlan(input: CallInput<'previewPlan'>): void {
    check.mutate(input, { onSuccess: () => router.navigate(`/join/${input.code}`) });
  }
  const submit = (): void => void handleSubmit(findPlan)();

  return (
    <Page
      header={<TopBar title="Join a plan" />}
      footer={<Button label="Find plan" busy={check.isPending} onPress={submit} />}
    >
      <OfflineBanner detail="Joining a plan needs a connection." />
      <Question text="Got a code?" hint="Type it here, or paste your friend's whole message." />
      <Input
        {...codeKeyboard}
        autoFocus
        variant="code"
        label="Plan code"
        value={field.value}
        problem={fieldState.error?.message}
        onChangeText={(text) => field.onChange(codeInLink('plan', text) ?? text)}
        onSubmitEditing={submit}
      />
    </Page>
  );
}
