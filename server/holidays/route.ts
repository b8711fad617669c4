import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import { gzipSync } from 'node:zlib';

import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { isCountry } from '@/data/countries/names';
import { COVERAGE_HEADER } from '@/types/holiday.types';
import { memoize } from '@/utils/memoize';

import { refuse } from '../refuse';
import { bodyOf, replyFor, type YearReply } from './replies';

// A holiday can be declared a day ahead, so phones always revalidate and a CDN does so hourly.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=3600';

const BAD_COUNTRY = 'country: Must be a known ISO 3166-1 code of two letters, such as NG.';
const BAD_YEAR = `year: Must be a whole number from ${FIRST_YEAR} to ${LAST_YEAR}.`;

// The copy lets go of the far larger buffer that zlib wrote into.
const compressed = memoize(
  ({ pieces }: YearReply) => Buffer.from(gzipSync(bodyOf(pieces))),
  Infinity
);

export async function holidayRoute(app: FastifyInstance) {
  app.get<{ Querystring: Record<string, unknown> }>('/holidays', ({ query, headers }, reply) => {
    const country = String(query.country).toUpperCase();
    if (!isCountry(country)) return refuse(reply, 400, BAD_COUNTRY);
    const year = /^\d{4}$/.test(String(query.year)) ? Number(query.year) : 0;
    if (year < FIRST_YEAR || year > LAST_YEAR) return refuse(reply, 400, BAD_YEAR);

    const found = replyFor(country, year);
    reply
      .header('etag', found.etag)
      .header('cache-control', CACHE_CONTROL)
      .header('vary', 'accept-encoding')
      .header(COVERAGE_HEADER, found.coverage);
    if (headers['if-none-match']?.includes(found.etag.slice(2))) return reply.code(304).send();

    reply.header('content-type', 'application/json; charset=utf-8');
    return negotiate(headers['accept-encoding'] ?? '', ['gzip'])
      ? reply.header('content-encoding', 'gzip').send(compressed(found))
      : reply.send(bodyOf(found.pieces));
  });
}
