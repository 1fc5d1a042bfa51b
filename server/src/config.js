import { z } from 'zod';
import { isAllowListEntry } from './network/allowList.js';

const toInteger = (minimum, maximum) => z.coerce.number().int().min(minimum).max(maximum);

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const serverSchema = databaseSchema.extend({
  PORT: toInteger(1, 65535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'must be an e-mail address' }).includes('@'),
  ATTACHMENT_DIRECTORY: z.string({ error: 'must be a directory path' }),
  SECRET_KEY: z.string({ error: 'must be 64 hexadecimal digits' }).regex(/^[0-9a-f]{64}$/i),
  SIGN_UP_POLICY: z.enum(['restricted', 'open']).default('restricted'),
  TRUSTED_PROXY_COUNT: toInteger(0, 10).default(0),
  PRIVATE_ADDRESS_ALLOW_LIST: z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .refine((entries) => entries.every(isAllowListEntry), {
      error: 'must be host names, IP addresses or CIDR ranges, separated by commas',
    })
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The message names each invalid variable but not its value, which can be a secret. */
function parseEnvironment(schema, environment) {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    attachmentDirectory: variables.ATTACHMENT_DIRECTORY,
    secretKey: Buffer.from(variables.SECRET_KEY, 'hex'),
    signUpPolicy: variables.SIGN_UP_POLICY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    privateAddressAllowList: variables.PRIVATE_ADDRESS_ALLOW_LIST,
    logLevel: variables.LOG_LEVEL,
  };
}
