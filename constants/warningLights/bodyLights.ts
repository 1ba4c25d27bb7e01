import { POWERTRAINS } from '@contracts/common';

import type { WarningLight } from './warningLight';

export const BODY_LIGHTS = [
  {
    id: 'airbag',
    name: 'Airbag',
    color: 'red',
    shape: 'A seated person facing a large ball',
    keywords: 'SRS airbags air bag restraint balloon circle man',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        'The airbags or belt tensioners have a fault. They might not work in a crash, or might go off without one.',
      steps: [
        'Have it repaired right away, and carry no passengers until then.',
        'Keep your seat belt on.',
      ],
    },
    flashing: null,
  },
  {
    id: 'seat-belt',
    name: 'Seat belt',
    color: 'red',
    shape: 'A seated person with a strap across the chest',
    keywords: 'seatbelt buckle man',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'informational',
      meaning: 'Someone is not buckled in. A heavy bag on a seat can set it off too.',
      steps: [
        'Buckle every belt before you drive.',
        'Have the buckles checked if the light stays on.',
      ],
    },
    flashing: null,
  },
  {
    id: 'door-open',
    name: 'Door open',
    color: 'red',
    shape: 'A car seen from above with its doors open',
    keywords: 'ajar trunk hood tailgate',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning: 'A door, the trunk or the hood is not latched and could swing open.',
      steps: [
        'Stop somewhere safe and close each one firmly.',
        "If the hood won't latch, don't drive.",
      ],
    },
    flashing: null,
  },
  {
    id: 'security',
    name: 'Security',
    color: 'red',
    shape: 'A car with a key or a padlock',
    keywords: 'immobilizer anti theft alarm fob lock yellow amber orange',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        "The vehicle doesn't recognize the key, or the anti-theft system has a fault. It may not start.",
      steps: [
        'Hold the key fob against the start button, or try your spare key.',
        "Replace the fob's battery. If that doesn't help, call your dealer.",
      ],
    },
    flashing: {
      severity: 'informational',
      meaning: 'A slow blink while the vehicle is off shows that the anti-theft system is armed.',
      steps: ["No action is needed. If it blinks and the vehicle won't start, try your spare key."],
    },
  },
  {
    id: 'master-warning',
    name: 'General warning',
    color: 'amber',
    shape: 'An exclamation mark in a triangle',
    keywords: 'master caution point red',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        'The vehicle has a message for you, or another warning light is on. The cause can be minor or serious.',
      steps: [
        'If the triangle is red or a chime sounds, pull over now.',
        'Once stopped, read the message on the display and follow it.',
      ],
    },
    flashing: {
      severity: 'urgent',
      meaning: 'Some vehicles flash this light for a fault that makes driving unsafe.',
      steps: [
        'Pull over and read the message on the display.',
        "Call for help if you can't tell what is wrong.",
      ],
    },
  },
  {
    id: 'exterior-lamp',
    name: 'Bulb out',
    color: 'amber',
    shape: 'A light bulb with rays and an exclamation mark',
    keywords: 'headlights taillights exterior failure sun point',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning: 'An outside light has failed, so other drivers may not see you brake or turn.',
      steps: [
        'Check the headlights, turn signals and brake lights with a helper.',
        'Fix it before you drive in the dark.',
      ],
    },
    flashing: null,
  },
  {
    id: 'service-due',
    name: 'Service due',
    color: 'amber',
    shape: 'A wrench',
    keywords: 'maintenance required reminder spanner tool',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        'Routine service is due. A few makers use the wrench for a fault in the drivetrain instead.',
      steps: [
        'Read the message on the display and book the service.',
        'If the vehicle has lost power or drives oddly, pull over and call for help.',
      ],
    },
    flashing: null,
  },
  {
    id: 'washer-fluid',
    name: 'Washer fluid',
    color: 'amber',
    shape: 'A windshield with a fountain of spray',
    keywords: 'wiper windscreen low water',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'informational',
      meaning: 'The windshield washer fluid is low.',
      steps: [
        'Fill the tank that has this symbol on its cap. Use winter fluid in freezing weather.',
      ],
    },
    flashing: null,
  },
] as const satisfies readonly WarningLight[];
