import { z } from 'zod';
import type { RateLimits } from './buildApp';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  trustedProxies?: string[];
  rateLimits: RateLimits;
}

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z
    .string({ error })
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
}

const DATABASE_URL_ERROR = 'must be a URL such as postgres://user:password@host:5432/database';
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_ERROR).regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR),
  PORT: createIntegerSchema(0, 65_535),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every((entry) => proxySchema.safeParse(entry).success),
      'must be a comma-separated list of IP addresses or CIDR ranges',
    )
    .optional(),
  REPORTS_PER_HOUR: createIntegerSchema(1, 1_000_000_000).default(60),
  READS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(300),
});

/** Throws one error that names every invalid variable. It quotes no value, as one is a secret. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`,
    );
    throw new Error(messages.join('\n'));
  }
  const { data } = result;
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    rateLimits: { reportsPerHour: data.REPORTS_PER_HOUR, readsPerMinute: data.READS_PER_MINUTE },
  };
}
