import type { ReactNode } from 'react';

import { listeningOf, useLookup } from '@/api/use-call';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { NotLoaded } from '@/components/not-loaded';
import { openOutside } from '@/components/outside';
import { Page } from '@/components/page';
import { Panel, RowsPanel, Section } from '@/components/panel';
import { TopBar } from '@/components/top-bar';
import { useFormats } from '@/device/use-formats';
import { creditWords } from '@/places/data-credit';

export function CreditsScreen(): ReactNode {
  const areas = useLookup('listAreas', {});
  const formats = useFormats();

  return (
    <Page header={<TopBar title="Data credits" />}>
      <Panel>
        <AppText variant="strong">© OpenStreetMap contributors</AppText>
        <AppText color="secondary">
          Real places, addresses and most opening hours come from OpenStreetMap, under the Open
          Database License. We add ratings, prices and photos where we have them, and each photo
          carries its credit.
        </AppText>
        <Button
          kind="quiet"
          icon="external-link"
          label="Read the licence"
          onPress={() => openOutside('https://www.openstreetmap.org/copyright')}
        />
      </Panel>

      <Section title="Areas we cover">
        {areas.data ? (
          <RowsPanel>
            {areas.data.map(({ area }) => (
              <ListRow
                key={area.id}
                icon="map"
                title={area.name}
                detail={creditWords(area, formats)}
              />
            ))}
          </RowsPanel>
        ) : (
          <NotLoaded what="the areas" {...listeningOf(areas)} />
        )}
      </Section>
    </Page>
  );
}
