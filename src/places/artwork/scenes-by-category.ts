import type { Category } from '@domain/categories';

import type { Scene } from './canvas';
import type { Options } from './pick';
import { CoffeeHouse } from './scenes/coffee/coffee-house';
import { EspressoMachine } from './scenes/coffee/espresso-machine';
import { Latte } from './scenes/coffee/latte';
import { MokaPot } from './scenes/coffee/moka-pot';
import { MorningCup } from './scenes/coffee/morning-cup';
import { Teapot } from './scenes/coffee/teapot';
import { Easel } from './scenes/culture/easel';
import { Gallery } from './scenes/culture/gallery';
import { Bistro } from './scenes/dining/bistro';
import { Candlelight } from './scenes/dining/candlelight';
import { ChefsHat } from './scenes/dining/chefs-hat';
import { ChoppingBoard } from './scenes/dining/chopping-board';
import { Cloche } from './scenes/dining/cloche';
import { PlaceSetting } from './scenes/dining/place-setting';
import { SharedTable } from './scenes/dining/shared-table';
import { Skillet } from './scenes/dining/skillet';
import { Stockpot } from './scenes/dining/stockpot';
import { TableForTwo } from './scenes/dining/table-for-two';
import { Terrace } from './scenes/dining/terrace';
import { BackBar } from './scenes/drink/back-bar';
import { Barrel } from './scenes/drink/barrel';
import { Cheers } from './scenes/drink/cheers';
import { Cocktails } from './scenes/drink/cocktails';
import { CornerBar } from './scenes/drink/corner-bar';
import { NeonSign } from './scenes/drink/neon-sign';
import { Nightcap } from './scenes/drink/nightcap';
import { Pints } from './scenes/drink/pints';
import { Trophy } from './scenes/games/trophy';
import { DiscoBall } from './scenes/nights/disco-ball';
import { Microphone } from './scenes/nights/microphone';
import { Turntable } from './scenes/nights/turntable';
import { Fountain } from './scenes/outdoors/fountain';
import { Kite } from './scenes/outdoors/kite';
import { Park } from './scenes/outdoors/park';
import { Tickets } from './scenes/outings/tickets';
import { CornerShop } from './scenes/shops/corner-shop';
import { ShoppingBags } from './scenes/shops/shopping-bags';
import { Cake } from './scenes/sweets/cake';
import { Doughnuts } from './scenes/sweets/doughnuts';
import { Spa } from './scenes/wellness/spa';

/** For places of which no more is known, so none of these shows a particular cuisine. */
export const scenesByCategory: Record<Category, Options<Scene>> = {
  restaurant: [
    Bistro,
    Candlelight,
    ChefsHat,
    ChoppingBoard,
    Cloche,
    PlaceSetting,
    SharedTable,
    Skillet,
    Stockpot,
    TableForTwo,
    Terrace,
  ],
  bar: [BackBar, Cheers, Cocktails, CornerBar, NeonSign, Nightcap, Pints],
  cafe: [CoffeeHouse, EspressoMachine, Latte, MokaPot, MorningCup, Teapot],
  dessert: [Cake, Doughnuts],
  nightlife: [DiscoBall, Turntable, NeonSign],
  winery: [Barrel],
  outdoor: [Park, Kite, Fountain],
  entertainment: [Tickets, Microphone],
  arts: [Gallery, Easel],
  sports: [Trophy],
  shopping: [ShoppingBags, CornerShop],
  wellness: [Spa],
};
