import { z } from 'zod';

import type { ChatSettings } from '../../functions/src/model/chatCompletion';

const environmentSchema = z.object({
  MODEL_BASE_URL: z.url(),
  MODEL_NAME: z.string().min(1),
  MODEL_API_KEY: z.string().min(1),
  MODEL_SUPPORTS_STORE: z.stringbool().default(true),
});

/** Reads the variables that a deployment sets as parameters. The error names each invalid one. */
export function parseChatSettings(environment: Record<string, string | undefined>): ChatSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`The model is not configured.\n${z.prettifyError(error)}`);

  return {
    baseUrl: data.MODEL_BASE_URL,
    modelName: data.MODEL_NAME,
    apiKey: data.MODEL_API_KEY,
    supportsStore: data.MODEL_SUPPORTS_STORE,
  };
}
