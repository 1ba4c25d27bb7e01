import Constants from 'expo-constants';
import { z } from 'zod';

const configurationSchema = z.object({
  functionsUrl: z.string(),
  firebaseApiKey: z.string(),
  firebaseProjectId: z.string(),
  aiProviderName: z.string(),
});

/** Returns the deployment settings that app.config.ts checked and embedded at build time. */
export function readConfiguration(): z.infer<typeof configurationSchema> {
  return configurationSchema.parse(Constants.expoConfig?.extra?.deployment);
}
