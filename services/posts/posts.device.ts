import type { BaseServices } from '@/services/base.types';

import type { PostServices } from './ports';

export const devicePostServices = (_base: BaseServices): PostServices => ({});
