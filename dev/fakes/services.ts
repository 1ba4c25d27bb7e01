import uniqueId from 'lodash/uniqueId';

import type { Services } from '@lib/services/Services';

import { createFakeAiClient } from './aiClient';
import { createFakeBilling } from './billing';
import { createFakeFilePicker } from './filePicker';
import { createFakeFileSharer } from './fileSharer';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeLocationTracker } from './locationTracker';
import { createFakeMediaStore } from './mediaStore';
import { createFakeNotifier } from './notifier';
import { createFakePdfPrinter } from './pdfPrinter';
import { createFakePhotoSource } from './photoSource';
import { createFakeSubscriptionClient } from './subscriptionClient';

/** Every service in memory, each with its controls. Only code that renders needs `DatePicker`. */
export function createFakeServices(DatePicker: Services['DatePicker'] = () => null) {
  const keyValueStore = createFakeKeyValueStore();
  return {
    aiClient: createFakeAiClient(),
    billing: createFakeBilling(),
    createId: () => `saved-${uniqueId().padStart(6, '0')}`,
    DatePicker,
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    keyValueStore,
    locationTracker: createFakeLocationTracker(keyValueStore),
    mediaStore: createFakeMediaStore(),
    notifier: createFakeNotifier(),
    pdfPrinter: createFakePdfPrinter(),
    photoSource: createFakePhotoSource(),
    subscriptionClient: createFakeSubscriptionClient(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
