import { z } from 'zod';

export const CUISINE_NAMES = {
  american: 'American',
  british: 'British',
  italian: 'Italian',
  french: 'French',
  spanish: 'Spanish',
  portuguese: 'Portuguese',
  german: 'German',
  dutch: 'Dutch and Belgian',
  nordic: 'Nordic',
  eastern_european: 'Eastern European',
  greek: 'Greek',
  turkish: 'Turkish',
  middle_eastern: 'Middle Eastern',
  african: 'African',
  indian: 'Indian',
  chinese: 'Chinese',
  japanese: 'Japanese',
  korean: 'Korean',
  thai: 'Thai',
  vietnamese: 'Vietnamese',
  southeast_asian: 'Southeast Asian',
  mexican: 'Mexican',
  latin_american: 'Latin American',
  caribbean: 'Caribbean',
} as const;
export type CuisineId = keyof typeof CUISINE_NAMES;
export const CUISINE_IDS = Object.keys(CUISINE_NAMES) as [CuisineId, ...CuisineId[]];
export const cuisineIdSchema = z.enum(CUISINE_IDS);
