import { z } from 'zod';

const NO_DATABASE =
  'is not set. Give the address of PostgreSQL, such as postgres://user:password@localhost/hallroll';

const wholeNumber = (fallback, max) =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && text <= max, `must be a whole number from 0 to ${max}`)
    .transform(Number)
    .default(fallback);

const proxySetting = z
  .string()
  .regex(/\D/, "must be true, false or your proxies' addresses, such as 127.0.0.1")
  .transform((text) => (/^(true|false)$/i.test(text) ? /^true$/i.test(text) : text));

const environmentSchema = z.object({
  DATABASE_URL: z.string(NO_DATABASE),
  PORT: wholeNumber(3000, 65_535),
  HOST: z.string().default('0.0.0.0'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1200, 1_000_000_000),
  RETENTION_DAYS: wholeNumber(0, 36_500),
  TRUST_PROXY: proxySetting.default(false),
});

/** The server's settings. Throws an error that names each wrong one. */
export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    rateLimit: data.RATE_LIMIT_PER_MINUTE,
    retentionDays: data.RETENTION_DAYS,
    trustProxy: data.TRUST_PROXY,
  };
}
