import path from "node:path";

import { z } from "zod";

const commaSeparatedList = z
  .string()
  .transform((text) => text.split(",").map((item) => item.trim()))
  .pipe(z.array(z.string().min(1)))
  .default([]);

const positiveInteger = z.coerce.number().int().positive();

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
});

const addressEnvironmentSchema = z.object({
  NODE_ENV: z.enum(["production", "development", "test"]).default("production"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be the https:// URL at which apps reach the server" })
    .transform((url) => url.replace(/\/+$/, "")),
});

function checkPublicUrl(
  environment: z.output<typeof addressEnvironmentSchema>,
  context: z.RefinementCtx,
): void {
  if (environment.NODE_ENV === "production" && !environment.PUBLIC_URL.startsWith("https://")) {
    context.addIssue({
      code: "custom",
      path: ["PUBLIC_URL"],
      message: `must start with https:// in production (received ${environment.PUBLIC_URL})`,
    });
  }
}

const serverEnvironmentSchema = z
  .object({
    ...databaseEnvironmentSchema.shape,
    ...addressEnvironmentSchema.shape,
    HOST: z.string().default("0.0.0.0"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: commaSeparatedList.pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")], {
          error: 'must list IP addresses, CIDR ranges or "loopback"',
        }),
      ),
    ),
    MEDIA_DIRECTORY: z.string({ error: "must be the path of a writable directory" }),
    URL_SIGNING_SECRET: z.string({ error: "must be at least 32 random characters" }).min(32),
    OAUTH_EXTRA_REDIRECT_URIS: commaSeparatedList.pipe(z.array(z.url())),
    CORS_ORIGINS: commaSeparatedList.pipe(z.array(z.url())),
    RATE_LIMIT_SIGN_IN_FAILURES_PER_ACCOUNT: positiveInteger.default(10),
    RATE_LIMIT_SIGN_IN_FAILURES_PER_ADDRESS: positiveInteger.default(300),
    RATE_LIMIT_REQUESTS_PER_USER: positiveInteger.default(1_200),
    RATE_LIMIT_REQUESTS_PER_ADDRESS: positiveInteger.default(6_000),
    LOG_LEVEL: z.enum(["silent", "fatal", "error", "warn", "info", "debug"]).default("info"),
  })
  .superRefine(checkPublicUrl)
  .refine((values) => !values.TLS_CERTIFICATE_FILE === !values.TLS_KEY_FILE, {
    path: ["TLS_KEY_FILE"],
    error: "and TLS_CERTIFICATE_FILE must be set together",
  })
  .refine(
    (values) =>
      values.NODE_ENV !== "production" ||
      values.TLS_CERTIFICATE_FILE !== undefined ||
      values.TRUSTED_PROXIES.length > 0,
    { path: ["TLS_CERTIFICATE_FILE"], error: "or TRUSTED_PROXIES must be set in production" },
  );

type Environment = Record<string, string | undefined>;

export interface DatabaseConfig {
  url: string;
  poolSize: number;
}

export interface Config {
  isProduction: boolean;
  database: DatabaseConfig;
  host: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  tls: { certificateFile: string; keyFile: string } | null;
  /** The value of Express's "trust proxy" setting. */
  trustedProxies: string[];
  mediaDirectory: string;
  urlSigningSecret: string;
  extraRedirectUris: string[];
  corsOrigins: string[];
  rateLimits: {
    /** Per 15 minutes. */
    signInFailuresPerAccount: number;
    /** Per 15 minutes. High, because a whole facility shares one address. */
    signInFailuresPerAddress: number;
    /** Per minute. */
    requestsPerUser: number;
    /** Per minute, on routes that take no access token. */
    requestsPerAddress: number;
  };
  logLevel: string;
}

export class ConfigError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // Process managers pass an unset variable as an empty string.
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== "")),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(["Invalid environment variables:", ...lines].join("\n"));
}

/** Reads only the database settings, so that admin commands run without the server's secrets. */
export function loadDatabaseConfig(environment: Environment = process.env): DatabaseConfig {
  const values = parseEnvironment(databaseEnvironmentSchema, environment);
  return { url: values.DATABASE_URL, poolSize: values.DATABASE_POOL_SIZE };
}

export function loadPublicUrl(environment: Environment = process.env): string {
  return parseEnvironment(addressEnvironmentSchema.superRefine(checkPublicUrl), environment)
    .PUBLIC_URL;
}

export function loadConfig(environment: Environment = process.env): Config {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  const { TLS_CERTIFICATE_FILE: certificateFile, TLS_KEY_FILE: keyFile } = values;
  return {
    isProduction: values.NODE_ENV === "production",
    database: loadDatabaseConfig(environment),
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    tls: certificateFile && keyFile ? { certificateFile, keyFile } : null,
    trustedProxies: values.TRUSTED_PROXIES,
    mediaDirectory: path.resolve(values.MEDIA_DIRECTORY),
    urlSigningSecret: values.URL_SIGNING_SECRET,
    extraRedirectUris: values.OAUTH_EXTRA_REDIRECT_URIS,
    corsOrigins: values.CORS_ORIGINS,
    rateLimits: {
      signInFailuresPerAccount: values.RATE_LIMIT_SIGN_IN_FAILURES_PER_ACCOUNT,
      signInFailuresPerAddress: values.RATE_LIMIT_SIGN_IN_FAILURES_PER_ADDRESS,
      requestsPerUser: values.RATE_LIMIT_REQUESTS_PER_USER,
      requestsPerAddress: values.RATE_LIMIT_REQUESTS_PER_ADDRESS,
    },
    logLevel: values.LOG_LEVEL,
  };
}

/** `npm run` changes the working directory to the package's, and keeps the caller's in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", argument);
}
