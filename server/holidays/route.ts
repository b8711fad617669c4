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

export const JSON_TYPE = 'application/json; charset=utf-8';

const BAD_COUNTRY = 'country: Must be a known ISO 3166-1 code of two letters, such as NG.';
const BAD_YEAR = `year: Must be a whole number from ${FIRST_YEAR} to ${LAST_YEAR}.`;

// The copy lets go of the shared buffer that zlib wrote into.
const gzip = (json: string) => new Uint8Array(gzipSync(json, { chunkSize: 2048 }));
const compressedOf = memoize(
  (country: string) => memoize((year: number) => gzip(tableOf(country).json(year)), Infinity),
  Infinity
);

const acceptsGzip = memoize((header: string) => negotiate(header, ['gzip']) !== null, 32);

/** By the code as it was sent, in either case. */
const countryFor = memoize((sent: unknown) => {
  const code = String(sent).toUpperCase();
  return isCountry(code) ? { code, table: tableOf(code) } : null;
}, 1000);

const YEARS = new Map<unknown, number>();
for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) YEARS.set(String(year), year);

export async function holidayRoute(app: FastifyInstance) {
  app.get<{ Querystring: Record<string, unknown> }>('/holidays', ({ query, headers }, reply) => {
    const country = countryFor(query.country);
    if (!country) return refuse(reply, 400, BAD_COUNTRY);
    const year = YEARS.get(query.year);
    if (!year) return refuse(reply, 400, BAD_YEAR);

    const { code, table } = country;
    const tag = `"${year}-${table.version}"`;
    const coverage = table.coverage(year);
    // The tag is weak, since it stands for the list whether or not it is compressed.
    const head = ['etag', `W/${tag}`, 'cache-control', CACHE_CONTROL, COVERAGE_HEADER, coverage];
    const compressible = coverage !== 'none';
    if (compressible) head.push('vary', 'accept-encoding');

    // `reply.send` would measure and encode as UTF-8 a list known to be ASCII. A hook that adds
    // headers to this route must therefore set them on `reply.raw`.
    const { raw } = reply.hijack();
    if (headers['if-none-match']?.includes(tag)) return void raw.writeHead(304, head).end();

    const packed = compressible && acceptsGzip(headers['accept-encoding'] ?? '');
    const body = packed ? compressedOf(code)(year) : table.json(year);
    if (packed) head.push('content-encoding', 'gzip');
    head.push('content-type', JSON_TYPE, 'content-length', String(body.length));
    raw.writeHead(200, head).end(body, 'latin1');
  });
}
