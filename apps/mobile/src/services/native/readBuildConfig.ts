import Constants from 'expo-constants';
import { z } from 'zod';

const DEVELOPMENT_API_PORT = 8000;

const buildConfigSchema = z.object({
  version: z.string(),
  hostUri: z.string().optional(),
  extra: z.object({
    apiUrl: z.string().optional(),
    sentryDsn: z.string().optional(),
    eas: z.object({ projectId: z.string().optional() }).optional(),
  }),
});

interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  sentryDsn: string | undefined;
  easProjectId: string | undefined;
}

/** A development build finds the API on the computer that serves its bundle. */
function getDevelopmentApiUrl(hostUri: string | undefined): string {
  if (hostUri === undefined) throw new Error('extra.apiUrl is required in a build that Metro does not serve');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

/** Reads the values that app.config.ts embedded in the build. */
export function readBuildConfig(): BuildConfig {
  const { version, hostUri, extra } = buildConfigSchema.parse(Constants.expoConfig);
  return {
    apiUrl: extra.apiUrl?.replace(/\/+$/, '') ?? getDevelopmentApiUrl(hostUri),
    appVersion: version,
    sentryDsn: extra.sentryDsn,
    easProjectId: extra.eas?.projectId,
  };
}
