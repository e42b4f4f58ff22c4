import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';

const HAIR_VARIANTS = {
  long: [
    'variant02',
    'variant08',
    'variant23',
    'variant28',
    'variant36',
    'variant39',
    'variant41',
    'variant45',
    'variant46',
    'variant47',
    'variant48',
    'variant57',
  ],
  short: [
    'variant01',
    'variant05',
    'variant06',
    'variant13',
    'variant15',
    'variant17',
    'variant19',
    'variant22',
    'variant25',
    'variant31',
    'variant33',
    'variant34',
    'variant38',
  ],
} satisfies Record<string, notionists.Options['hair']>;

export type HairStyle = keyof typeof HAIR_VARIANTS;

/** An SVG of a smiling person on a pale tone. The same `userId` always gives the same face. */
export function drawPortrait(userId: string, hairStyle: HairStyle): string {
  return createAvatar(notionists, {
    seed: userId,
    size: 360,
    scale: 115,
    backgroundColor: ['d9f2e3', 'fde6d8', 'dbe5fb', 'e8e0f7', 'fdf1d3'],
    hair: HAIR_VARIANTS[hairStyle],
    lips: ['variant03', 'variant17', 'variant22', 'variant23', 'variant25', 'variant30'],
    beardProbability: 0,
    bodyIconProbability: 0,
    gestureProbability: 0,
    glassesProbability: 0,
  }).toString();
}
