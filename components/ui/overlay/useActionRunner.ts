import { getUserMessage } from '@lib/errors';

import { useOverlays } from './OverlayContext';

interface ActionMessages {
  successMessage?: string;
  failureMessage?: string;
}

/** Returns a function that starts an action from a tap and reports its outcome in a toast. */
export function useActionRunner() {
  const { showToast } = useOverlays();

  return (action: () => Promise<unknown>, messages: ActionMessages = {}): void => {
    const { successMessage, failureMessage = "Couldn't save that. Try again." } = messages;
    action().then(
      () => successMessage && showToast({ message: successMessage }),
      (error: unknown) =>
        showToast({ message: getUserMessage(error, failureMessage), isError: true }),
    );
  };
}
