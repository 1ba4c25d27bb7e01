import { POWERTRAINS } from '@contracts/common';

import type { WarningLight } from './warningLight';

export const CHASSIS_LIGHTS = [
  {
    id: 'brake-system',
    name: 'Brake system',
    color: 'red',
    shape: 'An exclamation mark in a circle between two curves, or the word BRAKE',
    keywords: 'brakes fluid point brackets parentheses',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'The brake fluid is low or part of the brake system has failed. On many vehicles it also lights while the parking brake is set.',
      steps: [
        'Make sure the parking brake is fully released.',
        'If the light stays on, slow down early and pull over. The pedal may need more force than usual.',
        "Don't drive on, even if the brakes feel normal. Call for a tow.",
      ],
    },
    flashing: null,
  },
  {
    id: 'power-steering',
    name: 'Power steering',
    color: 'red',
    shape: 'A steering wheel beside an exclamation mark',
    keywords: 'EPS heavy stiff point yellow amber orange',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'Steering assist is weak or off. You can still steer, but it may take much more strength, most of all at low speed.',
      steps: [
        'Hold the wheel with both hands and pull over.',
        'Switch the vehicle off, wait a minute and start it again.',
        'If the light returns or the steering is heavy, call for a tow. If it stays off, have the steering checked soon.',
      ],
    },
    flashing: null,
  },
  {
    id: 'parking-brake',
    name: 'Parking brake',
    color: 'red',
    shape: 'The letter P in a circle between two curves, or the word PARK',
    keywords: 'brakes handbrake emergency EPB brackets parentheses',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'informational',
      meaning: 'The parking brake is set. Driving against it overheats the brakes.',
      steps: [
        'Release it fully before you move off.',
        'If the light stays on after that, treat it as a brake fault: stay parked and call for help.',
      ],
    },
    flashing: {
      severity: 'urgent',
      meaning:
        'An electric parking brake has not fully set or released. It may drag, or fail to hold the vehicle.',
      steps: [
        'Stop on level ground and shift to Park, or leave a manual in gear.',
        'Set and release the parking brake once.',
        'If the light keeps flashing, block a wheel and call for help.',
      ],
    },
  },
  {
    id: 'tire-pressure',
    name: 'Tire pressure',
    color: 'amber',
    shape: 'An exclamation mark in a horseshoe with tread along the bottom',
    keywords: 'TPMS tires tyres flat puncture air low point',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        'At least one tire is well below its proper pressure. A soft tire runs hot and can burst.',
      steps: [
        'Slow down without sharp steering or braking, and stop at the first safe spot.',
        "Look at all four tires. Don't drive on one that is flat or damaged.",
        "Fill each tire to the pressure on the label in the driver's door frame.",
      ],
    },
    flashing: {
      severity: 'soon',
      meaning:
        "Flashing for about a minute and then staying on means the pressure monitor has a fault. It can't warn you about a soft tire.",
      steps: [
        'Check all four tires with a gauge.',
        'Have the sensors checked. A spare or a new wheel is a common cause.',
      ],
    },
  },
  {
    id: 'anti-lock-brakes',
    name: 'Anti-lock brakes',
    color: 'amber',
    shape: 'The letters ABS in a circle between two curves',
    keywords: 'antilock brackets parentheses',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        'The anti-lock system is off. The normal brakes should still work, but the wheels can lock and skid in a hard stop.',
      steps: [
        'If the red brake light is on too, pull over and call for a tow.',
        'Otherwise stop somewhere safe and restart the vehicle.',
        'If the light returns, leave extra room to stop and go to a shop as soon as you can.',
      ],
    },
    flashing: null,
  },
  {
    id: 'stability-control',
    name: 'Stability control',
    color: 'amber',
    shape: 'A car above two wavy skid marks',
    keywords: 'traction slip ESC ESP VSC VSA DSC squiggly lines',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning: "Stability control is switched off or has a fault, so it won't help you in a skid.",
      steps: [
        'If the light says OFF, press the button with the same symbol.',
        'Otherwise drive gently, above all in rain or snow, and have it checked soon.',
      ],
    },
    flashing: {
      severity: 'informational',
      meaning: 'The tires are slipping right now and the system is working to keep you on course.',
      steps: [
        'Ease off the accelerator and slow down.',
        'Have it checked if it flashes on a dry, straight road.',
      ],
    },
  },
  {
    id: 'brake-pads',
    name: 'Brake pads',
    color: 'amber',
    shape: 'A circle between two dashed curves',
    keywords: 'brakes worn wear linings dotted broken lines',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning: 'The brake pads are nearly worn out.',
      steps: [
        'Have the brakes inspected in the next few days.',
        'Stop driving if you hear grinding or the vehicle takes longer to stop.',
      ],
    },
    flashing: null,
  },
] as const satisfies readonly WarningLight[];
