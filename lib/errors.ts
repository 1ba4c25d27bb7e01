/** An error whose message is written for the app's users, so that screens show it as it is. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
