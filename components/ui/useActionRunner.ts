import { getUserMessage } from '@lib/errors';

import { useOverlays } from './overlay/OverlayContext';

/** For actions outside a form: shows a failure as a toast, and resolves to whether it succeeded. */
export function useActionRunner() {
  const { showToast } = useOverlays();
  return async (action: Promise<unknown>, failureMessage = "Couldn't save. Try again.") => {
    try {
      await action;
      return true;
    } catch (error) {
      showToast({ isError: true, message: getUserMessage(error, failureMessage) });
      return false;
    }
  };
}
