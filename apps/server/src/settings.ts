import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { z } from 'zod';

import { parseInput, UsageError } from './command';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;

const proxyAddressSchema = z.union([
  z.enum(PROXY_RANGE_NAMES),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const portSchema = z.coerce.number().int().min(0).max(65_535);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected postgres://user:password@host:5432/database',
  }),
});

const settingsSchema = databaseSettingsSchema
  .extend({
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(8443),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) =>
          list.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
        `Expected comma-separated IP addresses, CIDR ranges or ${PROXY_RANGE_NAMES.join(', ')}`,
      )
      .optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(
    (settings) => (settings.TLS_CERT_FILE === undefined) === (settings.TLS_KEY_FILE === undefined),
    'Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither',
  )
  .refine(
    (settings) => settings.TLS_CERT_FILE !== undefined || settings.TRUST_PROXY !== undefined,
    'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of the proxy that terminates TLS',
  );

/** An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  return parseInput(settingsSchema, Object.fromEntries(entries));
}

export function readTlsFiles(certFile: string, keyFile: string): { cert: Buffer; key: Buffer } {
  try {
    const credentials = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(credentials);
    return credentials;
  } catch (error) {
    throw new UsageError(
      `Cannot use TLS_CERT_FILE ${certFile} with TLS_KEY_FILE ${keyFile}: ${String(error)}`,
    );
  }
}
