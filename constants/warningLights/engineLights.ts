import { ENGINE_POWERTRAINS, type WarningLight } from './warningLight';

export const ENGINE_LIGHTS = [
  {
    id: 'oil-pressure',
    name: 'Oil pressure',
    color: 'red',
    shape: 'An oil can with a drip',
    keywords: 'low engine genie aladdin teapot watering gravy boat drop',
    powertrains: ENGINE_POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'Oil is not reaching the moving parts of the engine. Running it like this can ruin it within minutes.',
      steps: [
        'Pull over and switch the engine off right away.',
        'Wait a few minutes, check the oil level and add oil if it is low.',
        "If the level was fine, or the light stays on after you add oil, don't run the engine. Call for a tow.",
      ],
    },
    flashing: null,
  },
  {
    id: 'engine-temperature',
    name: 'Engine temperature',
    color: 'red',
    shape: 'A thermometer standing in waves',
    keywords: 'coolant overheating hot radiator antifreeze water key sailboat blue',
    powertrains: ENGINE_POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'The engine is overheating or low on coolant. The same symbol in blue or green only means that the engine is still cold.',
      steps: [
        'Pull over and switch the engine off.',
        'Keep the hood shut while you see steam. Never open the coolant cap on a hot engine: the spray can scald you.',
        'Once the engine is cool, check the coolant level. Call for a tow if it is leaking or the light returns.',
      ],
    },
    flashing: null,
  },
  {
    id: 'transmission-temperature',
    name: 'Transmission heat',
    color: 'red',
    shape: 'A thermometer inside a gear',
    keywords: 'temperature gearbox cog overheating hot fluid yellow amber orange',
    powertrains: ENGINE_POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'The transmission is too hot, often from towing or a long climb. Driving on can damage it.',
      steps: [
        'Pull over, shift to Park and wait for the light to go out.',
        'Call for a tow if it stays on, comes back or fluid is leaking.',
      ],
    },
    flashing: null,
  },
  {
    id: 'check-engine',
    name: 'Check engine',
    color: 'amber',
    shape: 'The outline of an engine, or the words SERVICE ENGINE SOON',
    keywords: 'malfunction MIL CEL emissions misfire gas cap helicopter submarine faucet',
    powertrains: ENGINE_POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning:
        'The engine or its emission controls have a fault. The cause can be as small as a loose fuel cap.',
      steps: [
        'When parked, tighten the fuel cap. The light can take a few trips to go out.',
        'If the vehicle drives normally, have the fault code read in the next few days.',
        'If it shakes, loses power or smells odd, pull over and call for help.',
      ],
    },
    flashing: {
      severity: 'urgent',
      meaning:
        'The engine is misfiring. Unburned fuel can overheat the exhaust and destroy the catalytic converter.',
      steps: [
        'Ease off the accelerator and pull over, away from dry grass.',
        'Switch the engine off and call for a tow.',
      ],
    },
  },
  {
    id: 'oil-level',
    name: 'Oil level',
    color: 'amber',
    shape: 'An oil can above a wavy line',
    keywords: 'low engine dipstick genie aladdin teapot waves',
    powertrains: ENGINE_POWERTRAINS,
    steady: {
      severity: 'soon',
      meaning: 'The oil level is outside its safe range, usually too low.',
      steps: [
        'Stop on level ground at the first safe spot and switch the engine off.',
        "Check the level, and add the oil named in your owner's manual a little at a time.",
        "Don't drive on if it is low and you have no oil, or if the light turns red.",
      ],
    },
    flashing: null,
  },
  {
    id: 'low-fuel',
    name: 'Low fuel',
    color: 'amber',
    shape: 'A fuel pump',
    keywords: 'gas petrol diesel hydrogen tank empty reserve',
    powertrains: [...ENGINE_POWERTRAINS, 'fcev'],
    steady: {
      severity: 'soon',
      meaning: 'The tank is nearly empty. Running out can strand you and damage the fuel system.',
      steps: ["Fill up at the nearest station. Don't count on the range shown."],
    },
    flashing: null,
  },
] as const satisfies readonly WarningLight[];
