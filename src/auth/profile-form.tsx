import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAccount } from '@/api/account';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ErrorCallout } from '@/components/callout';
import { DiscardGuard } from '@/components/discard-guard';
import { explain } from '@/components/explain';
import { Input } from '@/components/input';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { RowsPanel } from '@/components/panel';
import { SwitchRow } from '@/components/switch-row';
import { callInputs, type CallInput } from '@domain/calls';

export type ProfileValues = CallInput<'createProfile'>;

type Props = {
  header: ReactNode;
  intro?: ReactNode;
  initial: ProfileValues;
  submitLabel: string;
  save: (values: ProfileValues) => Promise<unknown>;
};

export function ProfileForm({ header, intro, initial, submitLabel, save }: Props): ReactNode {
  const { userId, google } = useAccount();
  const { control, handleSubmit } = useForm({
    defaultValues: initial,
    resolver: zodResolver(callInputs.createProfile),
  });
  const name = useController({ control, name: 'displayName' });
  const picture = useController({ control, name: 'useGooglePicture' });
  const saving = useMutation({ mutationFn: save });
  const submit = (): void => void handleSubmit((values) => saving.mutate(values))();

  return (
    <Page
      header={header}
      footer={
        <>
          {saving.error && <ErrorCallout message={explain(saving.error)} />}
          <Button
            label={submitLabel}
            busy={saving.isPending || saving.isSuccess}
            onPress={submit}
          />
        </>
      }
    >
      {intro}
      <Column centered>
        <Avatar
          size="lg"
          person={{
            userId,
            displayName: name.field.value,
            avatarUrl: picture.field.value ? google.picture : null,
          }}
        />
      </Column>
      <Input
        label="Display name"
        value={name.field.value}
        problem={name.fieldState.error?.message}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChangeText={name.field.onChange}
        onSubmitEditing={submit}
      />
      {google.picture !== null && (
        <RowsPanel>
          <SwitchRow
            title="Use my Google picture"
            on={picture.field.value}
            onChange={picture.field.onChange}
          />
        </RowsPanel>
      )}
      <DiscardGuard unsaved={name.fieldState.isDirty} saving={saving.isPending} />
    </Page>
  );
}
