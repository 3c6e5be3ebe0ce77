import { sceneTable, type SceneRow } from './scene-table';
import { SharedTable } from './scenes/dining/shared-table';
import { Barbecue } from './scenes/dishes/barbecue';
import { Burger } from './scenes/dishes/burger';
import { Curry } from './scenes/dishes/curry';
import { Dumplings } from './scenes/dishes/dumplings';
import { Grill } from './scenes/dishes/grill';
import { Noodles } from './scenes/dishes/noodles';
import { Pancakes } from './scenes/dishes/pancakes';
import { Pasta } from './scenes/dishes/pasta';
import { Pizza } from './scenes/dishes/pizza';
import { PizzaOven } from './scenes/dishes/pizza-oven';
import { PizzaSlice } from './scenes/dishes/pizza-slice';
import { RoastChicken } from './scenes/dishes/roast-chicken';
import { Salad } from './scenes/dishes/salad';
import { Sandwich } from './scenes/dishes/sandwich';
import { Seafood } from './scenes/dishes/seafood';
import { Skewers } from './scenes/dishes/skewers';
import { Sushi } from './scenes/dishes/sushi';
import { Tacos } from './scenes/dishes/tacos';
import { Takeaway } from './scenes/dishes/takeaway';
import { Cake } from './scenes/sweets/cake';
import { Doughnuts } from './scenes/sweets/doughnuts';
import { IceCream } from './scenes/sweets/ice-cream';
import { IceLollies } from './scenes/sweets/ice-lollies';

/** Each row lists values of OpenStreetMap's `cuisine` tag, then the scenes that suit them. */
const rows: SceneRow[] = [
  [
    ['pizza', 'italian_pizza'],
    [Pizza, PizzaSlice, PizzaOven],
  ],
  [['italian', 'pasta'], [Pasta]],
  [['sushi', 'japanese'], [Sushi]],
  [['burger', 'american', 'diner'], [Burger]],
  [
    ['noodle', 'noodles', 'ramen', 'udon', 'soba', 'asian', 'thai', 'vietnamese', 'korean'],
    [Noodles],
  ],
  [['chinese', 'dumpling', 'dumplings', 'dim_sum', 'georgian', 'pelmeni'], [Dumplings]],
  [
    ['steak_house', 'steak', 'grill', 'barbecue', 'bbq', 'parrilla', 'argentinian'],
    [Grill, Barbecue],
  ],
  [['kebab', 'yakitori', 'turkish', 'greek', 'lebanese', 'persian', 'middle_eastern'], [Skewers]],
  [['mexican', 'tacos', 'tex-mex'], [Tacos]],
  [['seafood', 'fish', 'fish_and_chips'], [Seafood]],
  [['indian', 'curry', 'pakistani', 'nepalese', 'bangladeshi'], [Curry]],
  [['sandwich', 'deli', 'chivito'], [Sandwich]],
  [['salad', 'vegetarian', 'vegan'], [Salad]],
  [['chicken'], [RoastChicken]],
  [['breakfast', 'brunch', 'pancake', 'crepe'], [Pancakes]],
  [['spanish', 'tapas', 'mediterranean'], [SharedTable]],
  [['friture', 'fries'], [Takeaway]],
  [['ice_cream'], [IceCream, IceLollies]],
  [['cake'], [Cake]],
  [['donut'], [Doughnuts]],
];

export const scenesByCuisine = sceneTable(rows);
