import type { BaseServices } from '@/services/base.types';

import type { NotifierServices } from './ports';

export const deviceNotifierServices = (_base: BaseServices): NotifierServices => ({});
