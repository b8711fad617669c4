import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import { gzipSync } from 'node:zlib';

import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { isCountry } from '@/data/countries/names';
import { COVERAGE_HEADER } from '@/types/holiday.types';
import { memoize } from '@/utils/memoize';

import { refuse } from '../refuse';
import { tableOf } from './table';

// A holiday can be declared a day ahead, so phones always revalidate and a CDN does so hourly.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=3600';

const BAD_COUNTRY = 'country: Must be a known ISO 3166-1 code of two letters, such as NG.';
const BAD_YEAR = `year: Must be a whole number from ${FIRST_YEAR} to ${LAST_YEAR}.`;

// The copy lets go of the shared buffer that zlib wrote into.
const gzip = (json: string) => new Uint8Array(gzipSync(json, { chunkSize: 2048 }));
const compressedOf = memoize(
  (country: string) => memoize((year: number) => gzip(tableOf(country).json(year)), Infinity),
  Infinity
);

export async function holidayRoute(app: FastifyInstance) {
  app.get<{ Querystring: Record<string, unknown> }>('/holidays', ({ query, headers }, reply) => {
    const country = String(query.country).toUpperCase();
    if (!isCountry(country)) return refuse(reply, 400, BAD_COUNTRY);
    const year = /^\d{4}$/.test(String(query.year)) ? Number(query.year) : 0;
    if (year < FIRST_YEAR || year > LAST_YEAR) return refuse(reply, 400, BAD_YEAR);

    const table = tableOf(country);
    const tag = `"${year}-${table.version}"`;
    const coverage = table.coverage(year);
    reply.headers({
      // Weak, since it stands for the list whether or not it is compressed.
      etag: `W/${tag}`,
      'cache-control': CACHE_CONTROL,
      vary: 'accept-encoding',
      [COVERAGE_HEADER]: coverage,
    });
    if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    return coverage !== 'none' && negotiate(headers['accept-encoding'] ?? '', ['gzip'])
      ? reply.header('content-encoding', 'gzip').send(compressedOf(country)(year))
      : reply.send(table.json(year));
  });
}
