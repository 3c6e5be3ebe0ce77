import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAction, useLookup } from '@/api/use-call';
import { Button } from '@/components/button';
import { explain, ExplainedError } from '@/components/explain';
import { Problem } from '@/components/input';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { openSystemSettings } from '@/components/outside';
import { RowsPanel } from '@/components/panel';
import { Remark } from '@/components/remark';
import { useServices } from '@/device/services';
import { usePermission } from '@/device/use-permission';
import { usePosition } from '@/device/use-position';
import type { Spot } from '@domain/place';

export function CurrentLocationRow({ onChoose }: { onChoose: (spot: Spot) => void }): ReactNode {
  const { position } = useServices();
  const { permission, ask } = usePermission('location');
  const describe = useAction('describePosition');
  // Android lets an app ask twice. One refusal is answer enough for this form.
  const [refused, setRefused] = useState(false);

  const locate = useMutation({
    mutationFn: async () => {
      if ((await ask()) !== 'granted') {
        setRefused(true);
        return;
      }
      const point = await position.current().catch(() => {
        throw new ExplainedError(
          "We couldn't find where you are. Check that location is on, or search instead.",
        );
      });
      const spot = await describe.mutateAsync(point);
      if (spot) onChoose(spot);
    },
  });

  const knownSpot = useLookup('describePosition', usePosition()).data;
  const denied = permission === 'denied' || (refused && permission !== 'granted');
  const outside = knownSpot === null || describe.data === null;

  return (
    <Column gap="sm">
      <RowsPanel>
        <ListRow
          icon="crosshair"
          title="Use my current location"
          disabled={denied || outside || locate.isPending}
          trailing={locate.isPending && <ActivityIndicator />}
          onPress={() => locate.mutate()}
        />
      </RowsPanel>
      {locate.error && <Problem message={explain(locate.error)} />}
      {outside && (
        <Remark
          icon="info"
          color="caution"
          text="Yeswhere doesn't cover where you are yet. Choose an area below."
        />
      )}
      {denied && (
        <>
          <Remark icon="info" text="Location is off for Yeswhere. Search for an address instead." />
          <Button small kind="plain" label="Open Settings" onPress={openSystemSettings} />
        </>
      )}
    </Column>
  );
}
