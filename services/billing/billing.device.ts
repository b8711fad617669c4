import type { BaseServices } from '@/services/base.types';

import type { BillingServices } from './ports';

export const deviceBillingServices = (_base: BaseServices): BillingServices => ({});
