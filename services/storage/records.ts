import * as v from 'valibot';

import { envelopeSchema, type Envelope } from '@/core/backup/envelope';
import { hashText } from '@/utils/hash';
import { memoize } from '@/utils/memoize';

/** Turns the stored form of one version into that of the next. */
type Migration = (old: unknown) => unknown;

interface Format<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  /** The first upgrades version 1 to 2. A record's version is their count plus one. */
  migrations?: readonly Migration[];
}

/** How one kind of record is laid out in storage and in a backup. */
export interface RecordKind<Value> {
  name: string;
  version: number;
  keys: readonly string[];
  /** `texts` follows `keys`; `damaged` gives the indexes of those that were not read whole. */
  decode(texts: readonly (string | undefined)[]): { value: Value; damaged: number[] };
  /** The new text of each key that changed, or undefined where the key should go. */
  encode(value: Value, previous: Value): [key: string, text: string | undefined][];
  /** Reads a backup's copy through the same migrations, and counts what could not be read. */
  unpack(envelope: Envelope): { value?: Value; unreadable: number };
}

function codecOf<Value>({ schema, migrations = [] }: Format<Value>) {
  const current = migrations.length + 1;
  return {
    current,
    wrap: (data: unknown) => JSON.stringify({ version: current, data }),
    unwrap: (text: string) => v.parse(envelopeSchema, JSON.parse(text)),
    upgrade(data: unknown, version: number): Value {
      if (version > current) throw new Error(`Version ${version} is newer than this app`);
      if (version < current) for (const step of migrations.slice(version - 1)) data = step(data);
      return v.parse(schema, data);
    },
  };
}

/** One value under one key. Writing a value that the schema refuses throws. */
export function defineValue<Value>(
  format: Format<Value> & { initial: NoInfer<Value> }
): RecordKind<Value> {
  const codec = codecOf(format);
  return {
    name: format.key,
    version: codec.current,
    keys: [format.key],
    unpack({ data, version }) {
      try {
        return { value: codec.upgrade(data, version), unreadable: 0 };
      } catch {
        return { unreadable: 1 };
      }
    },
    encode: (value) => [[format.key, codec.wrap(v.parse(format.schema, value))]],
    decode([text]) {
      if (text === undefined) return { value: format.initial, damaged: [] };
      try {
        const { data, version } = codec.unwrap(text);
        return { value: codec.upgrade(data, version), damaged: [] };
      } catch {
        return { value: format.initial, damaged: [0] };
      }
    },
  };
}

// Android reads at most about 2 MB from one key, and an edit should not rewrite every item.
const SHARDS = 32;
const shardFor = (id: string) => hashText(id) % SHARDS;

/**
 * Many items, spread over keys by id. Schema and migrations are for one item, and a damaged item
 * costs only itself. Order is not stored: sort by a field.
 */
export function defineCollection<Item extends { id: string }>(
  format: Format<Item>
): RecordKind<readonly Item[]> {
  const codec = codecOf(format);
  const keys = Array.from({ length: SHARDS }, (_, shard) => `${format.key}/${shard}`);
  /** Holds only items that have passed the schema. */
  const shards = new WeakMap<Item, number>();

  // An edit's previous items are those of the edit before it.
  const split = memoize((items: readonly Item[]) => {
    const parts = keys.map((): Item[] => []);
    for (const item of items) {
      let shard = shards.get(item);
      if (shard === undefined) {
        v.assert(format.schema, item);
        shards.set(item, (shard = shardFor(item.id)));
      }
      parts[shard]?.push(item);
    }
    return parts;
  }, 2);

  /** Adds what can be read to `items`, and counts what cannot. */
  function readInto(items: Item[], { data, version }: Envelope, shard?: number): number {
    let unreadable = 0;
    for (const stored of Array.isArray(data) ? data : [undefined]) {
      try {
        const item = codec.upgrade(stored, version);
        shards.set(item, shard ?? shardFor(item.id));
        items.push(item);
      } catch {
        unreadable++;
      }
    }
    return unreadable;
  }

  function readsWhole(items: Item[], text: string, shard: number): boolean {
    try {
      return readInto(items, codec.unwrap(text), shard) === 0;
    } catch {
      return false;
    }
  }

  return {
    name: format.key,
    version: codec.current,
    keys,
    unpack(envelope) {
      const value: Item[] = [];
      return { value, unreadable: readInto(value, envelope) };
    },
    encode(items, previous) {
      const [before, after] = [split(previous), split(items)];
      return keys.flatMap((key, shard): [string, string | undefined][] => {
        const [old = [], part = []] = [before[shard], after[shard]];
        if (old.length === part.length && part.every((item, i) => item === old[i])) return [];
        return [[key, part.length > 0 ? codec.wrap(part) : undefined]];
      });
    },
    decode(texts) {
      const value: Item[] = [];
      const damaged = texts.flatMap((text, i) =>
        text === undefined || readsWhole(value, text, i) ? [] : i
      );
      return { value, damaged };
    },
  };
}
