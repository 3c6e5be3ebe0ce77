import { sceneTable, type SceneRow } from './scene-table';
import { Teapot } from './scenes/coffee/teapot';
import { Amphora } from './scenes/culture/amphora';
import { Books } from './scenes/culture/books';
import { Easel } from './scenes/culture/easel';
import { Gallery } from './scenes/culture/gallery';
import { Museum } from './scenes/culture/museum';
import { Planets } from './scenes/culture/planets';
import { Theatre } from './scenes/culture/theatre';
import { Terrace } from './scenes/dining/terrace';
import { FoodTruck } from './scenes/dishes/food-truck';
import { Takeaway } from './scenes/dishes/takeaway';
import { BackBar } from './scenes/drink/back-bar';
import { Barrel } from './scenes/drink/barrel';
import { Cheers } from './scenes/drink/cheers';
import { Cocktails } from './scenes/drink/cocktails';
import { CornerBar } from './scenes/drink/corner-bar';
import { Nightcap } from './scenes/drink/nightcap';
import { Pints } from './scenes/drink/pints';
import { Taps } from './scenes/drink/taps';
import { Vineyard } from './scenes/drink/vineyard';
import { WineTasting } from './scenes/drink/wine-tasting';
import { Bowling } from './scenes/games/bowling';
import { ClimbingWall } from './scenes/games/climbing-wall';
import { Court } from './scenes/games/court';
import { Golf } from './scenes/games/golf';
import { IceSkate } from './scenes/games/ice-skate';
import { Padlock } from './scenes/games/padlock';
import { Pitch } from './scenes/games/pitch';
import { SwimmingPool } from './scenes/games/swimming-pool';
import { Trophy } from './scenes/games/trophy';
import { CardTable } from './scenes/nights/card-table';
import { DiscoBall } from './scenes/nights/disco-ball';
import { LiveMusic } from './scenes/nights/live-music';
import { Microphone } from './scenes/nights/microphone';
import { Turntable } from './scenes/nights/turntable';
import { Beach } from './scenes/outdoors/beach';
import { Garden } from './scenes/outdoors/garden';
import { Harbour } from './scenes/outdoors/harbour';
import { Kite } from './scenes/outdoors/kite';
import { Lake } from './scenes/outdoors/lake';
import { Viewpoint } from './scenes/outdoors/viewpoint';
import { Aquarium } from './scenes/outings/aquarium';
import { Arcade } from './scenes/outings/arcade';
import { Cinema } from './scenes/outings/cinema';
import { FerrisWheel } from './scenes/outings/ferris-wheel';
import { Giraffe } from './scenes/outings/giraffe';
import { ClothesRail } from './scenes/shops/clothes-rail';
import { CornerShop } from './scenes/shops/corner-shop';
import { DressForm } from './scenes/shops/dress-form';
import { Gifts } from './scenes/shops/gifts';
import { Jewels } from './scenes/shops/jewels';
import { MarketStall } from './scenes/shops/market-stall';
import { Shoes } from './scenes/shops/shoes';
import { ShoppingBags } from './scenes/shops/shopping-bags';
import { TeddyBear } from './scenes/shops/teddy-bear';
import { Bakehouse } from './scenes/sweets/bakehouse';
import { BreadBasket } from './scenes/sweets/bread-basket';
import { Cake } from './scenes/sweets/cake';
import { Chocolates } from './scenes/sweets/chocolates';
import { IceCream } from './scenes/sweets/ice-cream';
import { IceLollies } from './scenes/sweets/ice-lollies';
import { Pastries } from './scenes/sweets/pastries';
import { Gym } from './scenes/wellness/gym';
import { Yoga } from './scenes/wellness/yoga';

/** Each row lists values of a place's `kind`, then the scenes that suit them. */
const rows: SceneRow[] = [
  [['Fast food'], [Takeaway, FoodTruck]],
  [['Pub'], [Pints, Taps, BackBar, CornerBar]],
  [['Beer garden'], [Pints, Terrace]],
  [['Cocktail bar'], [Cocktails]],
  [['Wine bar'], [WineTasting, Cheers]],
  [['Tea house'], [Teapot]],

  [['Ice cream shop'], [IceCream, IceLollies]],
  [['Bakery'], [BreadBasket, Pastries, Bakehouse]],
  [['Pastry shop'], [Cake, Pastries]],
  [['Chocolate shop', 'Sweet shop'], [Chocolates]],

  [['Nightclub'], [DiscoBall, Turntable]],
  [['Music venue'], [LiveMusic]],
  [['Karaoke'], [Microphone]],
  [['Casino'], [CardTable]],

  [
    ['Brewery', 'Cidery'],
    [Taps, Barrel, Pints],
  ],
  [['Winery'], [Vineyard, WineTasting]],
  [['Distillery'], [Nightcap, Barrel]],

  [['Beach'], [Beach, Harbour]],
  [['Garden'], [Garden]],
  [['Nature reserve'], [Lake]],
  [['Viewpoint'], [Viewpoint]],
  [['Picnic spot'], [Kite]],

  [['Cinema'], [Cinema]],
  [['Zoo'], [Giraffe]],
  [['Aquarium'], [Aquarium]],
  [['Theme park'], [FerrisWheel]],

  [['Museum'], [Museum, Amphora, Gallery]],
  [['Theatre'], [Theatre]],
  [['Planetarium'], [Planets]],

  [['Bowling alley'], [Bowling]],
  [['Escape room'], [Padlock]],
  [['Arcade'], [Arcade]],
  [['Mini golf', 'Golf course'], [Golf]],
  [['Ice rink'], [IceSkate]],
  [['Climbing gym'], [ClimbingWall]],
  [['Swimming pool', 'Water park'], [SwimmingPool]],
  [['Tennis club'], [Court]],
  [['Sports centre'], [Trophy, Pitch, Court]],

  [['Market'], [MarketStall]],
  [
    ['Clothes shop', 'Boutique', 'Second-hand shop'],
    [ClothesRail, DressForm, ShoppingBags],
  ],
  [['Shoe shop'], [Shoes]],
  [['Jeweller'], [Jewels]],
  [['Bookshop'], [Books]],
  [['Record shop'], [Turntable]],
  [['Gift shop'], [Gifts, CornerShop]],
  [['Toy shop'], [TeddyBear]],
  [['Art shop'], [Easel]],
  [['Antique shop'], [Amphora]],

  [['Gym'], [Gym]],
  [['Yoga studio', 'Pilates studio'], [Yoga]],
];

export const scenesByKind = sceneTable(rows);
