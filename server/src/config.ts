import { availableParallelism } from 'node:os';
import { z } from 'zod';

/** A recognition process holds its own models, so the default stays within a small host's memory. */
const MAX_DEFAULT_PROCESS_COUNT = 4;

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4100),
  RECOGNITION_PROCESS_COUNT: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), MAX_DEFAULT_PROCESS_COUNT)),
  TRUSTED_PROXIES: z.string().optional(),
  ACCEPT_SANDBOX_TRANSACTIONS: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** Validates `environment`, where an empty variable counts as unset. Throws one line that names the variable. */
export function readConfig<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined> = process.env,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const name = String(path[0]);
  throw new Error(name in variables ? `${name} is invalid: ${message}` : `${name} is not set.`);
}
