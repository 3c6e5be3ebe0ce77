import { renderToStaticMarkup } from 'react-dom/server';

import { Canvas, type Scene } from '@/places/artwork/canvas';
import { chooseScene } from '@/places/artwork/choose-scene';
import { CoffeeHouse } from '@/places/artwork/scenes/coffee/coffee-house';
import { Latte } from '@/places/artwork/scenes/coffee/latte';
import { MorningCup } from '@/places/artwork/scenes/coffee/morning-cup';
import { Teapot } from '@/places/artwork/scenes/coffee/teapot';
import { Amphora } from '@/places/artwork/scenes/culture/amphora';
import { Gallery } from '@/places/artwork/scenes/culture/gallery';
import { Museum } from '@/places/artwork/scenes/culture/museum';
import { Bistro } from '@/places/artwork/scenes/dining/bistro';
import { TableForTwo } from '@/places/artwork/scenes/dining/table-for-two';
import { Terrace } from '@/places/artwork/scenes/dining/terrace';
import { Takeaway } from '@/places/artwork/scenes/dishes/takeaway';
import { BackBar } from '@/places/artwork/scenes/drink/back-bar';
import { Barrel } from '@/places/artwork/scenes/drink/barrel';
import { Cheers } from '@/places/artwork/scenes/drink/cheers';
import { Cocktails } from '@/places/artwork/scenes/drink/cocktails';
import { CornerBar } from '@/places/artwork/scenes/drink/corner-bar';
import { Trophy } from '@/places/artwork/scenes/games/trophy';
import { Microphone } from '@/places/artwork/scenes/nights/microphone';
import { Fountain } from '@/places/artwork/scenes/outdoors/fountain';
import { Kite } from '@/places/artwork/scenes/outdoors/kite';
import { Park } from '@/places/artwork/scenes/outdoors/park';
import { Tickets } from '@/places/artwork/scenes/outings/tickets';
import { CornerShop } from '@/places/artwork/scenes/shops/corner-shop';
import { Gifts } from '@/places/artwork/scenes/shops/gifts';
import { ShoppingBags } from '@/places/artwork/scenes/shops/shopping-bags';
import { Pastries } from '@/places/artwork/scenes/sweets/pastries';
import { Spa } from '@/places/artwork/scenes/wellness/spa';
import { placeIdOf } from '@domain/area-format';
import type { Category } from '@domain/categories';

import type { TownPlace } from './places-table';

// The whole canvas, so that a banner crops it as it does the artwork.
const SIZE = { width: 1080, height: 720 };

/** What follows a place's own scene in its carousel: mostly its front, then its inside. */
const furtherViews: Record<Category, Scene[]> = {
  restaurant: [Bistro, TableForTwo, Terrace],
  bar: [CornerBar, BackBar, Cheers],
  cafe: [CoffeeHouse, Pastries, Latte],
  dessert: [Terrace, MorningCup],
  nightlife: [BackBar, Cocktails],
  winery: [Barrel, Terrace, BackBar],
  outdoor: [Park, Kite, Fountain],
  entertainment: [Tickets, Microphone],
  arts: [Museum, Gallery, Amphora],
  sports: [Trophy, Takeaway],
  shopping: [CornerShop, ShoppingBags, Gifts],
  wellness: [Spa, Teapot],
};

/** The place's pictures as SVG documents. They share its id as their seed, and so its colours. */
export function drawPictures({ venue, pictureCount }: TownPlace): string[] {
  const id = placeIdOf(venue);
  const views = new Set([chooseScene({ ...venue, id }), ...furtherViews[venue.category]]);
  return [...views].slice(0, pictureCount).map((View) =>
    renderToStaticMarkup(
      <svg xmlns="http://www.w3.org/2000/svg" {...SIZE}>
        <Canvas>
          <View seed={id} />
        </Canvas>
      </svg>,
    ),
  );
}
