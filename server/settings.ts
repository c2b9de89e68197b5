import { isIP } from 'node:net';

import { type AnyObjectSchema, type InferType, number, object, string, ValidationError } from 'yup';

import { CodedError } from '../src/core/CodedError';
import { normalizeBaseUrl } from '../src/core/contracts/normalizeBaseUrl';

const httpUrlSchema = string()
  .transform((value: string) => normalizeBaseUrl(value) ?? value)
  .test({
    message: '${path} must be an http:// or https:// URL, received ${originalValue}',
    test: (value) => value === undefined || normalizeBaseUrl(value) !== null,
  });

const proxyListSchema = string().test({
  message: '${path} must list IP addresses or CIDR ranges, received ${originalValue}',
  test: (value) =>
    value === undefined ||
    value.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, ''))),
});

const integerSchema = number()
  .typeError('${path} must be an integer, received ${originalValue}')
  .integer();

const databaseSettingsSchema = object({
  // The message omits the value, which may hold a password.
  DATABASE_URL: string()
    .required('${path} is required, for example postgresql://user:password@localhost/skins')
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgresql://'),
});

const serverSettingsSchema = databaseSettingsSchema.shape({
  HOST: string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  PUBLIC_BASE_URL: httpUrlSchema,
  TRUSTED_PROXIES: proxyListSchema,
  PLAYER_NAME_ORIGIN: httpUrlSchema.default('https://api.minecraftservices.com'),
  PLAYER_PROFILE_ORIGIN: httpUrlSchema.default('https://sessionserver.mojang.com'),
  PLAYER_TEXTURE_ORIGIN: httpUrlSchema.default('https://textures.minecraft.net'),
  UPSTREAM_TIMEOUT_MS: integerSchema.min(1).max(20_000).default(4000),
  // With a burst of the same size, 54 stays under both 600 per 10 minutes and 200 per 2 minutes.
  UPSTREAM_REQUESTS_PER_MINUTE: integerSchema.min(1).default(54),
  CLIENT_REQUESTS_PER_MINUTE: integerSchema.min(1).default(40),
  LOOKUP_CACHE_MAX_ROWS: integerSchema.min(1).default(20_000),
});

export type ServerSettings = InferType<typeof serverSettingsSchema>;

/** Treats a blank variable as unset, and reports every invalid one together. */
function readSettings<Schema extends AnyObjectSchema>(schema: Schema): InferType<Schema> {
  const values = Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  try {
    return schema.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new CodedError('INVALID_SETTINGS', error.errors.join('\n'));
  }
}

export function readServerSettings(): ServerSettings {
  return readSettings(serverSettingsSchema);
}

export function readDatabaseUrl(): string {
  return readSettings(databaseSettingsSchema).DATABASE_URL;
}
