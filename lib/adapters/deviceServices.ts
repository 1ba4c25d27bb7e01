import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@lib/services/Services';

import { NativeDatePicker } from './DatePicker';
import { createFilePicker } from './filePicker';
import { createFileSharer } from './fileSharer';
import { createLocationTracker } from './locationTracker';
import { createMediaStore } from './mediaStore';
import { createNotifier } from './notifier';
import { createPdfPrinter } from './pdfPrinter';
import { createPhotoSource } from './photoSource';

type DeviceServices = Omit<Services, 'aiClient' | 'billing' | 'subscriptionClient'>;

/** The services that need only the phone. */
export function createDeviceServices(): DeviceServices {
  return {
    createId: randomUUID,
    DatePicker: NativeDatePicker,
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    keyValueStore: AsyncStorage,
    locationTracker: createLocationTracker(),
    mediaStore: createMediaStore(),
    notifier: createNotifier(),
    pdfPrinter: createPdfPrinter(),
    photoSource: createPhotoSource(),
  };
}
