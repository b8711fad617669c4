import { writeFileSync } from 'node:fs';

import { collectLicences, OUTPUT } from './collect';

writeFileSync(OUTPUT, collectLicences());
