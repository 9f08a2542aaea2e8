import hotDog from '@lobehub/fluent-emoji-3d/assets/1f32d.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import burrito from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import corn from '@lobehub/fluent-emoji-3d/assets/1f33d.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import grapes from '@lobehub/fluent-emoji-3d/assets/1f347.webp';
import watermelon from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import orange from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import chicken from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import riceBall from '@lobehub/fluent-emoji-3d/assets/1f359.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import ramen from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import fries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import shrimp from '@lobehub/fluent-emoji-3d/assets/1f364.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import bento from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import soup from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import tea from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import water from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import bacon from '@lobehub/fluent-emoji-3d/assets/1f953.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import milk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import cereal from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import smoothie from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import broccoli from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import pretzel from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import bagel from '@lobehub/fluent-emoji-3d/assets/1f96f.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import muffin from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import juice from '@lobehub/fluent-emoji-3d/assets/1f9c3.webp';
import falafel from '@lobehub/fluent-emoji-3d/assets/1f9c6.webp';
import waffle from '@lobehub/fluent-emoji-3d/assets/1f9c7.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import cocoa from '@lobehub/fluent-emoji-3d/assets/2615.webp';

import type { ColorName } from './theme';

type FoodIllustration = { source: number; tint: ColorName; label: string };

/** The keys are stored in the database: add keys, but never rename or remove one. */
export const FOOD_ILLUSTRATIONS = {
  pizza: { source: pizza, tint: 'tintOrange', label: 'Pizza' },
  curry: { source: curry, tint: 'tintYellow', label: 'Curry' },
  bento: { source: bento, tint: 'tintViolet', label: 'Bento' },
  dumpling: { source: dumpling, tint: 'tintBlue', label: 'Dumpling' },
  pasta: { source: pasta, tint: 'tintRose', label: 'Pasta' },
  taco: { source: taco, tint: 'tintGreen', label: 'Taco' },
  burrito: { source: burrito, tint: 'tintOrange', label: 'Burrito' },
  ramen: { source: ramen, tint: 'tintOrange', label: 'Ramen' },
  burger: { source: burger, tint: 'tintYellow', label: 'Burger' },
  fries: { source: fries, tint: 'tintRose', label: 'Fries' },
  hot_dog: { source: hotDog, tint: 'tintYellow', label: 'Hot dog' },
  sandwich: { source: sandwich, tint: 'tintGreen', label: 'Sandwich' },
  flatbread: { source: flatbread, tint: 'tintGreen', label: 'Flatbread' },
  falafel: { source: falafel, tint: 'tintYellow', label: 'Falafel' },
  salad: { source: salad, tint: 'tintGreen', label: 'Salad' },
  soup: { source: soup, tint: 'tintRose', label: 'Soup' },
  rice: { source: rice, tint: 'tintBlue', label: 'Rice' },
  rice_ball: { source: riceBall, tint: 'tintViolet', label: 'Rice ball' },
  sushi: { source: sushi, tint: 'tintBlue', label: 'Sushi' },
  shrimp: { source: shrimp, tint: 'tintOrange', label: 'Shrimp' },
  chicken: { source: chicken, tint: 'tintYellow', label: 'Chicken' },
  stew: { source: stew, tint: 'tintOrange', label: 'Stew' },
  pancakes: { source: pancakes, tint: 'tintYellow', label: 'Pancakes' },
  waffle: { source: waffle, tint: 'tintViolet', label: 'Waffle' },
  bagel: { source: bagel, tint: 'tintYellow', label: 'Bagel' },
  croissant: { source: croissant, tint: 'tintBlue', label: 'Croissant' },
  bread: { source: bread, tint: 'tintOrange', label: 'Bread' },
  egg: { source: egg, tint: 'tintYellow', label: 'Egg' },
  cereal: { source: cereal, tint: 'tintBlue', label: 'Cereal' },
  bacon: { source: bacon, tint: 'tintRose', label: 'Bacon' },
  cheese: { source: cheese, tint: 'tintYellow', label: 'Cheese' },
  pretzel: { source: pretzel, tint: 'tintBlue', label: 'Pretzel' },
  popcorn: { source: popcorn, tint: 'tintRose', label: 'Popcorn' },
  cookie: { source: cookie, tint: 'tintOrange', label: 'Cookie' },
  muffin: { source: muffin, tint: 'tintViolet', label: 'Muffin' },
  apple: { source: apple, tint: 'tintRose', label: 'Apple' },
  banana: { source: banana, tint: 'tintYellow', label: 'Banana' },
  grapes: { source: grapes, tint: 'tintViolet', label: 'Grapes' },
  strawberry: { source: strawberry, tint: 'tintRose', label: 'Strawberry' },
  orange: { source: orange, tint: 'tintOrange', label: 'Orange' },
  watermelon: { source: watermelon, tint: 'tintGreen', label: 'Watermelon' },
  blueberries: { source: blueberries, tint: 'tintBlue', label: 'Blueberries' },
  carrot: { source: carrot, tint: 'tintOrange', label: 'Carrot' },
  broccoli: { source: broccoli, tint: 'tintGreen', label: 'Broccoli' },
  corn: { source: corn, tint: 'tintYellow', label: 'Corn' },
  avocado: { source: avocado, tint: 'tintGreen', label: 'Avocado' },
  tomato: { source: tomato, tint: 'tintRose', label: 'Tomato' },
  peanuts: { source: peanuts, tint: 'tintYellow', label: 'Peanuts' },
  milk: { source: milk, tint: 'tintBlue', label: 'Milk' },
  juice: { source: juice, tint: 'tintGreen', label: 'Juice' },
  water: { source: water, tint: 'tintBlue', label: 'Water' },
  smoothie: { source: smoothie, tint: 'tintRose', label: 'Smoothie' },
  tea: { source: tea, tint: 'tintGreen', label: 'Tea' },
  cocoa: { source: cocoa, tint: 'tintOrange', label: 'Cocoa' },
  plate: { source: plate, tint: 'tintViolet', label: 'Plate' },
} satisfies Record<string, FoodIllustration>;

const ILLUSTRATIONS_BY_KEY = new Map<string, FoodIllustration>(Object.entries(FOOD_ILLUSTRATIONS));

/** Returns the plate for a missing `key`, or one that only a newer app version defines. */
export function getFoodIllustration(key: string | null | undefined): FoodIllustration {
  return ILLUSTRATIONS_BY_KEY.get(key ?? '') ?? FOOD_ILLUSTRATIONS.plate;
}
