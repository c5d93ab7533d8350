import { z } from 'zod';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));
const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
const countSchema = z.coerce.number('must be a whole number').int();

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z
      .string('must be an email address')
      .regex(/^([^<>]*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/, 'must be an email address'),
    PUBLIC_URL: httpUrlSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(4000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    TRUSTED_PROXY_COUNT: countSchema.min(0).default(0),
    DATABASE_POOL_SIZE: countSchema.min(8).default(17),
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: countSchema.min(1).default(60),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    EXPO_PUSH_URL: httpUrlSchema.default('https://exp.host'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    PHOTON_URL: httpUrlSchema.optional(),
    STRIPE_API_URL: httpUrlSchema.default('https://api.stripe.com'),
    STRIPE_SECRET_KEY: z
      .string()
      .regex(/^[sr]k_/, 'must start with sk_ or rk_')
      .optional(),
    STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_', 'must start with whsec_').optional(),
  })
  .refine((settings) => !settings.STRIPE_SECRET_KEY || settings.STRIPE_WEBHOOK_SECRET, {
    path: ['STRIPE_WEBHOOK_SECRET'],
    error: 'is required with STRIPE_SECRET_KEY',
  })
  .refine((settings) => !settings.STRIPE_WEBHOOK_SECRET || settings.STRIPE_SECRET_KEY, {
    path: ['STRIPE_SECRET_KEY'],
    error: 'is required with STRIPE_WEBHOOK_SECRET',
  });
export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid setting, without its value, which can be a secret. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const definedVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const result = environmentSchema.safeParse(definedVariables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return `${name}${name in definedVariables ? '' : ' is not set'}: ${message}`;
  });
  throw new Error(`Invalid settings:\n${problems.join('\n')}`);
}
