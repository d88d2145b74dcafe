export interface ServerSettings {
  databaseUrl: string;
  /** The URL at which apps reach the server. */
  publicUrl: string;
  previewUrl: string;
  mediaDirectory: string;
}

export type ServerEnvironment = Record<string, string> & { DATABASE_URL: string };

/** The server's environment variables for development and for the browser tests. */
export function createServerEnvironment(settings: ServerSettings): ServerEnvironment {
  return {
    NODE_ENV: "development",
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: settings.publicUrl,
    MEDIA_DIRECTORY: settings.mediaDirectory,
    URL_SIGNING_SECRET: "development-only-url-signing-secret",
    OAUTH_EXTRA_REDIRECT_URIS: `${settings.previewUrl}/sign-in-return.html`,
    CORS_ORIGINS: settings.previewUrl,
    LOG_LEVEL: "warn",
  };
}
