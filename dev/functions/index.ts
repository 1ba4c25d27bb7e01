import { createFunctions } from '../../functions/src/createFunctions';
import { createChatModel } from '../../functions/src/model/chatModel';
import { parseChatSettings } from './chatSettings';
import { createFakeModel } from './fakeModel';
import { createFakeVerifiers } from './fakeVerifiers';

export const { diagnose, extractReceipt, annualSummary, verifySubscription } = createFunctions({
  getModel: () =>
    process.env.MODEL_BASE_URL
      ? createChatModel(parseChatSettings(process.env))
      : createFakeModel(),
  getVerifiers: createFakeVerifiers,
});
