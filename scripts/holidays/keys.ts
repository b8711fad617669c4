import { writeFileSync } from 'node:fs';

import { KEYS_FILE } from '@/server/holidays/keys';

import { joinToCatalogue } from './join';

writeFileSync(KEYS_FILE, joinToCatalogue());
