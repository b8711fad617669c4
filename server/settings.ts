import * as v from 'valibot';

const wholeNumber = v.pipe(v.string(), v.digits(), v.transform(Number));

const settingsSchema = v.object({
  HOST: v.optional(v.string(), 'localhost'),
  PORT: v.optional(v.pipe(wholeNumber, v.maxValue(65_535)), '8082'),
  DATABASE_URL: v.optional(v.string()),
  // A load balancer has a private address, and a sender on the internet cannot.
  TRUST_PROXY: v.optional(v.string(), 'loopback,linklocal,uniquelocal'),
  FEEDBACK_PER_MINUTE: v.optional(v.pipe(wholeNumber, v.minValue(1)), '60'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** The settings of docs/api.md. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(settingsSchema, Object.fromEntries(given));
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}

export function requireDatabaseUrl({ DATABASE_URL }: Settings): string {
  if (DATABASE_URL) return DATABASE_URL;
  throw new Error('Set DATABASE_URL, such as postgres://user:password@localhost:5432/postgres');
}
