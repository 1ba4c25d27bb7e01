import type { ServiceVisit } from './VehicleProfile';

export const OIL_CHANGE: ServiceVisit = {
  shop: 'Northside Auto',
  lineItems: [
    { description: 'Synthetic oil, 5 qt', category: 'oil', amountCents: 5_400 },
    { description: 'Oil filter', category: 'filters', amountCents: 1_250 },
    { description: 'Labor', category: 'oil', amountCents: 1_800 },
    { description: 'Tax', category: 'other', amountCents: 592 },
  ],
  scheduleCodes: ['oil'],
  receiptPhoto: 'receipt',
};

export const TIRE_ROTATION: ServiceVisit = {
  shop: 'Lakeview Tire',
  lineItems: [{ description: 'Tire rotation and balance', category: 'tires', amountCents: 4_900 }],
  scheduleCodes: ['tireRotation'],
};

export const NEW_TIRES: ServiceVisit = {
  shop: 'Lakeview Tire',
  lineItems: [
    { description: 'Four all-season tires', category: 'tires', amountCents: 61_200 },
    { description: 'Alignment', category: 'tires', amountCents: 9_900 },
    { description: 'Coupon', category: 'tires', amountCents: -7_000 },
    { description: 'Tax and disposal', category: 'other', amountCents: 5_687 },
  ],
  scheduleCodes: [],
};

export const FRONT_BRAKES: ServiceVisit = {
  shop: 'Northside Auto',
  lineItems: [
    { description: 'Front brake pads', category: 'brakes', amountCents: 12_800 },
    { description: 'Labor', category: 'brakes', amountCents: 14_500 },
    { description: 'Tax', category: 'other', amountCents: 1_911 },
  ],
  scheduleCodes: [],
};

export const ENGINE_AIR_FILTER: ServiceVisit = {
  shop: null,
  lineItems: [{ description: 'Engine air filter', category: 'filters', amountCents: 2_199 }],
  scheduleCodes: ['engineAirFilter'],
};

export const CABIN_FILTER: ServiceVisit = {
  shop: 'Harbor EV Service',
  lineItems: [{ description: 'Cabin air filter', category: 'filters', amountCents: 5_800 }],
  scheduleCodes: ['cabinFilter'],
};

export const BRAKE_FLUID: ServiceVisit = {
  shop: 'Harbor EV Service',
  lineItems: [{ description: 'Brake fluid exchange', category: 'fluids', amountCents: 13_900 }],
  scheduleCodes: ['brakeFluid'],
};

export const TRANSMISSION_FLUID: ServiceVisit = {
  shop: 'Northside Auto',
  lineItems: [{ description: 'Transmission fluid', category: 'fluids', amountCents: 18_900 }],
  scheduleCodes: ['transmissionFluid'],
};

export const STATE_INSPECTION: ServiceVisit = {
  shop: 'County Inspection Station',
  lineItems: [{ description: 'Safety inspection', category: 'inspection', amountCents: 3_500 }],
  scheduleCodes: [],
};
