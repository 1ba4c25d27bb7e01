import { type Responder, respondWithJson } from './loopbackServer';

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  return respondWithJson(200, { choices: [{ finish_reason: finishReason, message }] });
}

export function respondWithAnswer(answer: object): Responder {
  return respondWithMessage({ content: JSON.stringify(answer) });
}
