import type { AiClient } from './AiClient';
import type { Billing } from './Billing';
import type { DatePicker } from './DatePicker';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationTracker } from './LocationTracker';
import type { MediaStore } from './MediaStore';
import type { Notifier } from './Notifier';
import type { PdfPrinter } from './PdfPrinter';
import type { PhotoSource } from './PhotoSource';
import type { SubscriptionClient } from './SubscriptionClient';

/** Everything outside the app. Only an entry point chooses the implementations. */
export interface Services {
  aiClient: AiClient;
  billing: Billing;
  createId: () => string;
  DatePicker: DatePicker;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  keyValueStore: KeyValueStore;
  locationTracker: LocationTracker;
  mediaStore: MediaStore;
  notifier: Notifier;
  pdfPrinter: PdfPrinter;
  photoSource: PhotoSource;
  subscriptionClient: SubscriptionClient;
}
