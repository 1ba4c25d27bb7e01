import type { StandardCode } from '@constants/scheduleTemplates';
import type { LineItem } from '@contracts/extractReceipt';
import type { CalendarDate } from '@lib/domain/calendarDate';
import type { Vehicle } from '@lib/domain/records/vehicle';

import type { Random } from './random';
import type { SamplePhotoName } from './samplePhotos';

export interface ServiceVisit {
  shop: string | null;
  lineItems: LineItem[];
  scheduleCodes: StandardCode[];
  receiptPhoto?: SamplePhotoName;
}

export interface TripRoute {
  purpose: string;
  destination: string;
  miles: number;
  parkingAndTollsCents?: number;
}

/** How one vehicle is used. Every `age` is a number of days before today. */
export interface VehicleProfile {
  vehicle: Pick<Vehicle, 'id' | 'make' | 'model' | 'year' | 'powertrain' | 'nickname'>;
  /** The age of the vehicle's first record. */
  age: number;
  currentOdometer: number;
  milesPerDay: number;
  /** A visit happened at `age` and, with `intervalDays`, at that interval before it. */
  visits: { visit: ServiceVisit; age: number; intervalDays?: number }[];
  /** `note` selects the sample answer. */
  concerns: { note: string; photo: SamplePhotoName; age: number }[];
  trips?: { countPerDay: number; routes: [TripRoute, ...TripRoute[]] };
  battery?: { capacityKwh: number; rangeMiles: number };
}

export interface HistoryDay {
  vehicleId: string;
  date: CalendarDate;
  age: number;
  /** The odometer at the end of the day. */
  odometer: number;
}

export interface HistoryContext {
  profile: VehicleProfile;
  /** Oldest first. */
  days: HistoryDay[];
  random: Random;
}
