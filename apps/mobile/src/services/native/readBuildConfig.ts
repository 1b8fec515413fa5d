import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiUrl: z.string().regex(/^https?:\/\/./),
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

/** Reads the values that app.config.ts embedded in the build. Throws if `extra.apiUrl` is not an HTTP URL. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = buildConfigSchema.parse(Constants.expoConfig);
  return {
    apiUrl: extra.apiUrl.replace(/\/+$/, ''),
    appVersion: version,
    sentryDsn: extra.sentryDsn,
    easProjectId: extra.eas?.projectId,
  };
}
