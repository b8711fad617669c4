import type { BaseServices } from '@/services/base.types';

import type { FileServices } from './ports';

export const deviceFileServices = (_base: BaseServices): FileServices => ({});
