import type { z } from 'zod';

export interface Prompt {
  name: string;
  /** The system message. It never contains text that a user wrote. */
  instructions: string;
  /** Has no length or range bounds, because some endpoints reject them. */
  answerSchema: z.ZodObject;
  /** Sent as JSON in the user message. */
  data?: object;
  /** Base64 of a JPEG file. */
  photo?: string;
}
