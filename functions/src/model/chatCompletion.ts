import OpenAI, { APIError } from 'openai';
import { z } from 'zod';

import { FunctionError } from '../FunctionError';
import { parseOrThrow } from '../parseOrThrow';
import type { Prompt } from '../prompts/Prompt';

/** Leaves 5 of the app's 30 seconds for sign-in and upload. */
const DEFAULT_TIMEOUT_MS = 25_000;
/** Includes reasoning tokens. A receipt with 100 line items takes about 3,000. */
const MAX_COMPLETION_TOKENS = 8_000;
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/g;

export interface ChatSettings {
  baseUrl: string;
  modelName: string;
  apiKey: string;
  /** Whether to opt out of storage with `store: false`. Some endpoints reject the parameter. */
  supportsStore: boolean;
  timeoutMs?: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function createUserContent({ data, photo }: Prompt): OpenAI.ChatCompletionContentPart[] {
  const parts: OpenAI.ChatCompletionContentPart[] = [];
  if (data) parts.push({ type: 'text', text: JSON.stringify(data) });
  if (photo) {
    parts.push({ type: 'image_url', image_url: { url: `data:image/jpeg;base64,${photo}` } });
  }
  return parts;
}

function createRequestBody(
  settings: ChatSettings,
  prompt: Prompt,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const schema = { ...z.toJSONSchema(prompt.answerSchema), $schema: undefined };
  // Some endpoints ignore response_format or hide it from the model, so the prompt repeats it.
  const format = `Answer with one JSON object that matches this schema: ${JSON.stringify(schema)}`;

  return {
    model: settings.modelName,
    messages: [
      { role: 'system', content: `${prompt.instructions}\n\n${format}` },
      { role: 'user', content: createUserContent(prompt) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: prompt.name, strict: true, schema },
    },
    max_completion_tokens: MAX_COMPLETION_TOKENS,
    store: settings.supportsStore ? false : undefined,
  };
}

async function requestCompletion(settings: ChatSettings, prompt: Prompt): Promise<unknown> {
  const { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;
  // The client would replace an empty baseURL with its own vendor's.
  if (!URL.canParse(baseUrl)) {
    throw new FunctionError('modelUnavailable', 'MODEL_BASE_URL is not a URL.');
  }
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  const body = createRequestBody(settings, prompt);
  // The client's own timeout ends when the headers arrive. A signal also covers the body.
  const signal = AbortSignal.timeout(timeoutMs);

  try {
    return await client.chat.completions.create(body, { signal });
  } catch (error) {
    if (signal.aborted) {
      throw new FunctionError('modelTimeout', `The model did not answer within ${timeoutMs} ms.`);
    }
    // The endpoint's own message can quote the prompt, so only the status is kept.
    const status: unknown = error instanceof APIError ? error.status : undefined;
    const reason = typeof status === 'number' ? `status ${status}` : 'no valid response';
    throw new FunctionError('modelUnavailable', `The model endpoint returned ${reason}.`);
  }
}

function getAnswerText(completion: unknown): string {
  const [choice] = parseOrThrow(completionSchema, completion, 'invalidAnswer').choices;
  if (choice.message.refusal) {
    throw new FunctionError('invalidAnswer', 'The model refused to answer.');
  }
  if (choice.finish_reason !== 'stop') {
    const message = `Expected finish_reason stop, received ${choice.finish_reason}.`;
    throw new FunctionError('invalidAnswer', message);
  }
  return choice.message.content ?? '';
}

/** Sends one Chat Completions request, without retries. */
export async function requestJsonAnswer(settings: ChatSettings, prompt: Prompt): Promise<unknown> {
  const text = getAnswerText(await requestCompletion(settings, prompt));
  try {
    return JSON.parse(text.trim().replace(CODE_FENCE_PATTERN, ''));
  } catch {
    throw new FunctionError('invalidAnswer', 'The answer is not valid JSON.');
  }
}
