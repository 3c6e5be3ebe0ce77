import type { ReactNode } from 'react';

import { useLookup } from '@/api/use-call';
import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { openOutside } from '@/components/outside';
import { Page } from '@/components/page';
import { RowsPanel, Section } from '@/components/panel';
import { Pill } from '@/components/pill';
import { TopBar } from '@/components/top-bar';
import { useRoom } from '@/theme/look';
import { sizes } from '@/theme/measures';

import { CardFrame } from './card-frame';
import { phoneLink, websiteLink, websiteName } from './links';
import { DataCredit } from './data-credit';
import { HeartButton, type Heart } from './heart-button';
import { showRouteTo } from './show-route';
import { PhotoCarousel } from './photo-carousel';
import { HoursLine, PlaceFacts, type PlaceProps } from './place-facts';
import { featureWords } from './place-words';
import { WeekPanel } from './week-panel';

/** A stored card holds the week it was made for. That is right for a plan's time, but not for now. */
function useCurrentWeek(stored: PlaceProps): PlaceProps {
  const { place, viewpoint } = stored;
  const { data } = useLookup(
    'getPlace',
    viewpoint.visit.planned ? null : { areaId: place.areaId, placeId: place.id },
  );
  return data ? { place: data.place, viewpoint: { ...viewpoint, area: data.area } } : stored;
}

export function PlacePage({ heart, ...stored }: PlaceProps & { heart: Heart }): ReactNode {
  const { place, viewpoint } = useCurrentWeek(stored);
  const { short } = useRoom();
  const website = websiteLink(place.website);
  const phone = phoneLink(place.phone);

  return (
    <Page header={<TopBar title="Details" />}>
      <CardFrame
        pictureHeight={short ? sizes.banner : sizes.picture}
        picture={
          <>
            <PhotoCarousel place={place} />
            <HeartButton heart={heart} />
          </>
        }
      >
        <Column gap="sm">
          <AppText role="heading" variant="title" selectable>
            {place.name}
          </AppText>
          <PlaceFacts place={place} viewpoint={viewpoint} />
          <HoursLine place={place} viewpoint={viewpoint} />
          {place.features.length > 0 && (
            <Row wrap>
              {featureWords(place).map((feature) => (
                <Pill key={feature} mood="plain" label={feature} />
              ))}
            </Row>
          )}
        </Column>
      </CardFrame>

      <RowsPanel>
        <ListRow
          role="link"
          icon="navigation"
          title={place.address ?? 'Show on the map'}
          detail="Directions"
          onPress={() => showRouteTo(place)}
        />
        {website ? (
          <ListRow
            role="link"
            icon="globe"
            title={websiteName(website)}
            detail="Website"
            onPress={() => openOutside(website)}
          />
        ) : null}
        {phone && place.phone ? (
          <ListRow
            role="link"
            icon="phone"
            title={place.phone}
            detail="Call"
            onPress={() => openOutside(phone)}
          />
        ) : null}
      </RowsPanel>

      {place.hours && (
        <Section title="Opening hours">
          <WeekPanel hours={place.hours} viewpoint={viewpoint} />
        </Section>
      )}
      <DataCredit area={viewpoint.area} />
    </Page>
  );
}
