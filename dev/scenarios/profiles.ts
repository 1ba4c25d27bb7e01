import {
  BRAKE_FLUID,
  CABIN_FILTER,
  ENGINE_AIR_FILTER,
  FRONT_BRAKES,
  NEW_TIRES,
  OIL_CHANGE,
  STATE_INSPECTION,
  TIRE_ROTATION,
  TRANSMISSION_FLUID,
} from './serviceVisits';
import type { TripRoute, VehicleProfile } from './VehicleProfile';

const TIRE_LIGHT = { note: 'Tire light came on this morning', photo: 'dashboard' } as const;
const BRAKE_NOISE = { note: 'Squeals when I brake', photo: 'brake' } as const;
const BURNING_SMELL = { note: 'Burning smell near the front wheel', photo: 'brake' } as const;
const PUDDLE = { note: 'Puddle after parking', photo: 'puddle' } as const;

const OFFICE_ROUTES: [TripRoute, ...TripRoute[]] = [
  { purpose: 'Client meeting', destination: 'Downtown', miles: 14, parkingAndTollsCents: 1_200 },
  { purpose: 'Site visit', destination: 'Maple Grove', miles: 26 },
  { purpose: 'Supply run', destination: 'Hardware store', miles: 7 },
  { purpose: 'Estimate', destination: 'Riverside', miles: 19 },
  { purpose: 'Bank deposit', destination: 'Main Street', miles: 4 },
];

/** Bought used: one item is overdue, one is due, and two have no record. */
export const GAS_SEDAN: VehicleProfile = {
  vehicle: {
    id: 'civic',
    make: 'Honda',
    model: 'Civic',
    year: 2018,
    powertrain: 'gas',
    nickname: null,
  },
  age: 760,
  currentOdometer: 88_640,
  milesPerDay: 34,
  visits: [
    { visit: OIL_CHANGE, age: 138, intervalDays: 145 },
    { visit: TIRE_ROTATION, age: 231, intervalDays: 215 },
    { visit: ENGINE_AIR_FILTER, age: 96, intervalDays: 430 },
    { visit: STATE_INSPECTION, age: 12, intervalDays: 365 },
    { visit: FRONT_BRAKES, age: 54 },
    { visit: NEW_TIRES, age: 410 },
  ],
  concerns: [
    { ...TIRE_LIGHT, age: 6 },
    { ...BURNING_SMELL, age: 55 },
    { ...BRAKE_NOISE, age: 71 },
    { ...PUDDLE, age: 137 },
    { ...TIRE_LIGHT, age: 415 },
  ],
  trips: { countPerDay: 0.4, routes: OFFICE_ROUTES },
};

export const ELECTRIC_CROSSOVER: VehicleProfile = {
  vehicle: {
    id: 'ioniq',
    make: 'Hyundai',
    model: 'Ioniq 5',
    year: 2024,
    powertrain: 'bev',
    nickname: null,
  },
  age: 800,
  currentOdometer: 31_480,
  milesPerDay: 38,
  visits: [
    { visit: TIRE_ROTATION, age: 146, intervalDays: 130 },
    { visit: CABIN_FILTER, age: 356, intervalDays: 365 },
    { visit: BRAKE_FLUID, age: 74 },
    { visit: STATE_INSPECTION, age: 20, intervalDays: 365 },
    { visit: NEW_TIRES, age: 290 },
  ],
  concerns: [
    { ...TIRE_LIGHT, age: 6 },
    { ...PUDDLE, age: 137 },
    { ...TIRE_LIGHT, age: 295 },
    { ...BRAKE_NOISE, age: 430 },
  ],
  trips: { countPerDay: 0.6, routes: OFFICE_ROUTES },
  battery: { capacityKwh: 77, rangeMiles: 303 },
};

/** Nothing is due. */
export const PLUG_IN_HYBRID: VehicleProfile = {
  vehicle: {
    id: 'rav4',
    make: 'Toyota',
    model: 'RAV4 Prime',
    year: 2022,
    powertrain: 'phev',
    nickname: 'Family car',
  },
  age: 520,
  currentOdometer: 42_150,
  milesPerDay: 27,
  visits: [
    { visit: OIL_CHANGE, age: 40, intervalDays: 340 },
    { visit: TIRE_ROTATION, age: 33, intervalDays: 180 },
    { visit: CABIN_FILTER, age: 170 },
  ],
  concerns: [{ ...PUDDLE, age: 160 }],
  battery: { capacityKwh: 18, rangeMiles: 42 },
};

export const COURIER_HYBRID: VehicleProfile = {
  vehicle: {
    id: 'prius',
    make: 'Toyota',
    model: 'Prius',
    year: 2021,
    powertrain: 'hev',
    nickname: null,
  },
  age: 760,
  currentOdometer: 126_420,
  milesPerDay: 78,
  visits: [
    { visit: OIL_CHANGE, age: 81, intervalDays: 94 },
    { visit: TIRE_ROTATION, age: 25, intervalDays: 95 },
    { visit: ENGINE_AIR_FILTER, age: 60, intervalDays: 190 },
    { visit: TRANSMISSION_FLUID, age: 110 },
    { visit: FRONT_BRAKES, age: 198 },
    { visit: NEW_TIRES, age: 120, intervalDays: 540 },
  ],
  concerns: [
    { ...TIRE_LIGHT, age: 15 },
    { ...TIRE_LIGHT, age: 124 },
    { ...BRAKE_NOISE, age: 202 },
    { ...PUDDLE, age: 500 },
  ],
  trips: {
    countPerDay: 2.5,
    routes: [
      { purpose: 'Lunch deliveries', destination: 'Downtown', miles: 22 },
      { purpose: 'Dinner deliveries', destination: 'West End', miles: 31 },
      { purpose: 'Pharmacy route', destination: 'Northside clinics', miles: 27 },
      {
        purpose: 'Parcel pickup',
        destination: 'Airport cargo',
        miles: 18,
        parkingAndTollsCents: 450,
      },
    ],
  },
};
