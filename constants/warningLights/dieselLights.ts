import type { WarningLight } from './warningLight';

export const DIESEL_LIGHTS = [
  {
    id: 'glow-plugs',
    name: 'Glow plugs',
    color: 'amber',
    shape: 'A wire coiled into two loops',
    keywords: 'diesel coil preheat wait start spring curly squiggle',
    powertrains: ['diesel'],
    steady: {
      severity: 'informational',
      meaning:
        'The glow plugs are warming the engine so that it can start. This takes longer in the cold.',
      steps: [
        'Wait for the light to go out, then start the engine.',
        'Have it checked soon if it stays on with the engine running.',
      ],
    },
    flashing: {
      severity: 'soon',
      meaning: 'The glow plugs or the engine controls have a fault. Power may be limited.',
      steps: [
        'Drive gently to a shop today.',
        'Pull over and call for help if the engine runs rough or loses power.',
      ],
    },
  },
  {
    id: 'particulate-filter',
    name: 'Particulate filter',
    color: 'amber',
    shape: 'A box full of dots with a pipe at each end',
    keywords: 'diesel DPF soot exhaust regeneration',
    powertrains: ['diesel'],
    steady: {
      severity: 'soon',
      meaning:
        'The exhaust filter is filling with soot, usually after many short trips. It needs heat to clean itself.',
      steps: [
        "Follow the cleaning steps in your owner's manual today. Most call for a steady drive at highway speed.",
        "The exhaust gets very hot, so don't park over dry grass or leaves.",
        'Go to a shop if the light stays on afterward.',
      ],
    },
    flashing: {
      severity: 'urgent',
      meaning:
        'The filter is too blocked to clean itself. The engine may cut its power to prevent damage.',
      steps: [
        'Pull over away from dry grass and switch the engine off.',
        'Call a shop before you drive any farther.',
      ],
    },
  },
  {
    id: 'exhaust-fluid',
    name: 'Exhaust fluid',
    color: 'amber',
    shape: 'A nozzle spraying drops above a wavy line, or the letters DEF',
    keywords: 'diesel AdBlue urea SCR low',
    powertrains: ['diesel'],
    steady: {
      severity: 'soon',
      meaning:
        'The diesel exhaust fluid (DEF) is low. When it runs out, the vehicle limits its speed or refuses to start.',
      steps: [
        'Refill the DEF tank today. It usually has a blue cap.',
        'Never pour DEF into the fuel tank.',
      ],
    },
    flashing: {
      severity: 'urgent',
      meaning:
        'The fluid is almost gone or its system has a fault. The engine may not restart once you switch it off.',
      steps: [
        'Stop at the first place that is safe and refill the DEF tank.',
        'Call a shop if the light keeps flashing.',
      ],
    },
  },
  {
    id: 'water-in-fuel',
    name: 'Water in fuel',
    color: 'amber',
    shape: 'A fuel pump or filter with drops of water',
    keywords: 'diesel separator drain red',
    powertrains: ['diesel'],
    steady: {
      severity: 'urgent',
      meaning:
        'Water has collected in the fuel filter. If it gets past the filter, it can wreck the pump and injectors.',
      steps: [
        'Pull over and switch the engine off.',
        'Have the filter drained before you drive on.',
        'If the light came on just after filling up, have the fuel tested too.',
      ],
    },
    flashing: null,
  },
] as const satisfies readonly WarningLight[];
