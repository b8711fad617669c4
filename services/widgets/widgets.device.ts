import type { BaseServices } from '@/services/base.types';

import type { WidgetServices } from './ports';

export const deviceWidgetServices = (_base: BaseServices): WidgetServices => ({});
