import type { BudgetBand, Category } from '@wayword/contract/fields';
import type { PosterPalette, PosterScene } from '@wayword/tokens/posters';

import type { Dish } from './draw-meal';
import type { TravellerKey } from './travellers';

export type SamplePicture = [scene: PosterScene, palette: PosterPalette] | [dish: Dish];
type SamplePin = [lat: number, lng: number];

/** Venues are made up. `placeName` is unique, and guides and trips refer to a tip by it. */
export interface SampleTip {
  author: TravellerKey;
  placeName: string;
  title?: string;
  category: Category;
  budgetBand?: BudgetBand;
  pin: SamplePin;
  pictures?: SamplePicture[];
  body: string;
  visibility?: 'private';
}

export interface SampleGuide {
  author: TravellerKey;
  title: string;
  budgetBand: BudgetBand;
  cover: SamplePicture;
  body: string;
  sections: { heading: string; body: string; tip?: string; pictures?: SamplePicture[] }[];
}

type SampleAnswerTip = [placeName: string, note: string];

export type SampleAnswer =
  | { author: TravellerKey; body?: string; tips: SampleAnswerTip[] }
  | { guestName: string; tips: SampleAnswerTip[] };

/** First and last day, counted from today. */
export type SampleDateRange = [startOffset: number, endOffset: number];

export interface SampleAsk {
  author: TravellerKey;
  body: string;
  budgetBand?: BudgetBand;
  categories: Category[];
  dates?: SampleDateRange;
  answers: SampleAnswer[];
  isClosed?: boolean;
}

export interface SampleCity {
  city: string;
  country: string;
  tips: SampleTip[];
  guides: SampleGuide[];
  asks: SampleAsk[];
}

/** `answerTip` names a place in the answers to the trip owner's ask about the destination. */
export type SampleItemSource =
  { post: string } | { answerTip: string } | { title: string; url?: string };

type SampleItem = SampleItemSource & {
  addedBy?: TravellerKey;
  day?: number;
  note?: string;
  category?: Category;
  pin?: SamplePin;
  visited?: boolean;
};

export interface SampleTrip {
  owner: TravellerKey;
  editors: TravellerKey[];
  title: string;
  destination: string;
  country: string;
  /** A trip without dates is on the bucket list. */
  dates?: SampleDateRange;
  items: SampleItem[];
}
