import * as v from 'valibot';

import { isCovered } from '@/core/dates/civil';
import { civilDateSchema } from '@/core/dates/schemas';
import { type PostSource, SOURCE_TYPES } from '@/types/post.types';

export const sourceSchema = v.object({
  sourceType: v.picklist(SOURCE_TYPES),
  sourceId: v.string(),
  date: v.pipe(civilDateSchema, v.check(isCovered)),
});

export function parseSource(params: unknown): PostSource | null {
  const { success, output } = v.safeParse(sourceSchema, params);
  return success ? output : null;
}
