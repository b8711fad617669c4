import { StorageKeys } from '@/constants/StorageKeys';
import { EMPTY_LEDGER, ledgerSchema } from '@/core/schedule/ledger';
import { defineValue } from '@/services/storage/records';

/** It describes this phone's own system, so it does not belong in a backup. */
export const ledgerRecord = defineValue({
  key: StorageKeys.schedule,
  schema: ledgerSchema,
  initial: EMPTY_LEDGER,
});
