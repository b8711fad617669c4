import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { sourceSchema } from '@/core/post-ideas/source';
import { defineCollection, defineValue } from '@/services/storage/records';
import {
  AUDIENCES,
  type BrandKit,
  POST_SIZES,
  TEMPLATE_NAMES,
  THEME_NAMES,
} from '@/types/post.types';

export const audienceRecord = defineValue({
  key: StorageKeys.audience,
  schema: v.nullable(v.picklist(AUDIENCES)),
  initial: null,
});

// Lengths are not checked here: a draft keeps text that is still too long to share.
const draftSchema = v.object({
  id: v.string(),
  ...sourceSchema.entries,
  /** The day's name, so that a holiday's draft outlives the cache of its year. */
  sourceName: v.string(),
  title: v.string(),
  body: v.string(),
  template: v.picklist(TEMPLATE_NAMES),
  size: v.picklist(POST_SIZES),
  theme: v.picklist(THEME_NAMES),
  editedAt: v.number(),
});

export type PostDraft = v.InferOutput<typeof draftSchema>;

export const postDraftsRecord = defineCollection({
  key: StorageKeys.postDrafts,
  schema: draftSchema,
});

/** A bare file name, so that one from a backup cannot reach outside the pictures' folder. */
export const pictureNameSchema = v.pipe(v.string(), v.regex(/^[\w-]+\.(png|jpeg)$/));

const pixels = v.pipe(v.number(), v.minValue(1));
const picture = v.nullable(v.object({ name: pictureNameSchema, width: pixels, height: pixels }));
const colour = v.nullable(v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)));

export const EMPTY_BRAND_KIT: BrandKit = {
  name: '',
  contact: '',
  logo: null,
  photo: null,
  mainColour: null,
  secondColour: null,
  showsMarketDay: false,
};

export const brandKitRecord = defineValue<BrandKit>({
  key: StorageKeys.brandKit,
  schema: v.object({
    name: v.string(),
    contact: v.string(),
    logo: picture,
    photo: picture,
    mainColour: colour,
    secondColour: colour,
    showsMarketDay: v.boolean(),
  }),
  initial: EMPTY_BRAND_KIT,
});
