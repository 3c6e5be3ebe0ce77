import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { listeningOf, useLookup } from '@/api/use-call';
import { Callout } from '@/components/callout';
import { Input } from '@/components/input';
import { NotLoaded } from '@/components/not-loaded';
import { Section } from '@/components/panel';
import { Question } from '@/components/question';
import { useSettled } from '@/components/use-settled';
import { feel } from '@/device/haptics';
import { usePosition } from '@/device/use-position';
import { DataCredit } from '@/places/data-credit';
import { limits } from '@domain/limits';
import type { Spot } from '@domain/place';

import { CurrentLocationRow } from './current-location-row';
import type { StepProps } from './draft';
import { SpotRows, type SpotChoice } from './spot-rows';

export function LocationStep({ control }: StepProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'spot' });
  const [text, setText] = useState('');
  const query = useSettled(text.trim());
  const searching = text !== '' && query.length >= limits.searchLength.min;
  const chosen = field.value;

  function choose(spot: Spot): void {
    feel('choice');
    Keyboard.dismiss();
    field.onChange(spot);
    setText('');
  }

  return (
    <>
      <Question text="Where should we look?" hint="We'll find places around this spot." />
      <Input
        label="Search"
        placeholder="Address, neighbourhood or place"
        value={text}
        problem={fieldState.error?.message}
        maxLength={limits.searchLength.max}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        onChangeText={setText}
      />
      {searching ? (
        <SearchResults query={query} chosen={chosen} onChoose={choose} />
      ) : (
        <>
          {chosen && (
            <Callout
              mood="good"
              icon="map-pin"
              title={`Around ${chosen.label}`}
              detail={chosen.detail}
            />
          )}
          <CurrentLocationRow onChoose={choose} />
          <CoveredAreas chosen={chosen} onChoose={choose} />
        </>
      )}
    </>
  );
}

function SearchResults({ query, ...choice }: SpotChoice & { query: string }): ReactNode {
  const search = useLookup('searchLocations', { query, near: usePosition() }, { keepLast: true });
  if (!search.data) return <NotLoaded what="matching places" {...listeningOf(search)} />;

  const [best] = search.data;
  if (!best) {
    return (
      <>
        <Callout
          mood="caution"
          icon="search"
          title="Nothing found by that name"
          detail="Check the spelling. It may also lie outside the areas we cover."
        />
        <CoveredAreas {...choice} />
      </>
    );
  }
  return (
    <>
      <SpotRows spots={search.data} {...choice} />
      <DataCredit area={best.area} />
    </>
  );
}

function CoveredAreas(choice: SpotChoice): ReactNode {
  const areas = useLookup('listAreas', {});
  return (
    <Section title="Areas we cover">
      {areas.data ? (
        <SpotRows spots={areas.data} {...choice} />
      ) : (
        <NotLoaded what="the areas" {...listeningOf(areas)} />
      )}
    </Section>
  );
}
