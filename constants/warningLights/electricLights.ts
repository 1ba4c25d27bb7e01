import { POWERTRAINS } from '@contracts/common';

import type { WarningLight } from './warningLight';

const HIGH_VOLTAGE_POWERTRAINS = ['hev', 'phev', 'bev', 'fcev'] as const;

export const ELECTRIC_LIGHTS = [
  {
    id: 'hydrogen-leak',
    name: 'Hydrogen leak',
    color: 'red',
    shape: 'The symbol H2',
    keywords: 'fuel cell gas',
    powertrains: ['fcev'],
    steady: {
      severity: 'urgent',
      meaning:
        'A sensor has found hydrogen outside the fuel system. It has no smell and catches fire easily. The vehicle may soon lose power.',
      steps: [
        'Pull over in the open air, never in a garage or tunnel, and switch the vehicle off.',
        'Get everyone well away. No smoking or flames.',
        "Call your dealer's roadside help, or emergency services if you hear hissing. Don't restart the vehicle.",
      ],
    },
    flashing: null,
  },
  {
    id: 'electric-drive',
    name: 'Electric drive',
    color: 'red',
    shape: 'A car seen from the side with an exclamation mark',
    keywords: 'EV hybrid system fault high voltage battery service point yellow amber orange',
    powertrains: HIGH_VOLTAGE_POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'The motor, the high-voltage battery or their controls have a fault. The vehicle could lose power or fail to restart.',
      steps: [
        'Pull over, switch the vehicle off and call for help. Ask for a flatbed.',
        'Never touch the orange cables. They carry enough voltage to kill.',
        'If you notice smoke, popping or a chemical smell, get everyone far away and call emergency services.',
      ],
    },
    flashing: null,
  },
  {
    id: 'charging-system',
    name: '12V battery',
    color: 'red',
    shape: 'A battery with a minus and a plus sign',
    keywords: 'charging system alternator converter volt box lego',
    powertrains: POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'The 12-volt battery is not being charged. When it runs down, the vehicle can shut off and the steering can turn heavy.',
      steps: [
        "Turn off what you don't need, such as the fan, heated seats and radio.",
        'Pull over at the first safe spot. The vehicle may not restart once you switch it off.',
        'Call for help.',
      ],
    },
    flashing: null,
  },
  {
    id: 'charging-cable',
    name: 'Charging cable',
    color: 'red',
    shape: 'A power plug',
    keywords: 'connected plugged cord port green',
    powertrains: ['phev', 'bev'],
    steady: {
      severity: 'informational',
      meaning: "A charging cable is connected. The vehicle won't move until you unplug it.",
      steps: [
        'Unplug the cable and close the charging door.',
        'Have the port checked if the light stays on with no cable in it.',
      ],
    },
    flashing: {
      severity: 'informational',
      meaning:
        'On some vehicles this shows that charging is under way. On others it means that charging has failed.',
      steps: [
        'Read the message on the display. If the vehicle is not charging, reconnect the cable or try another charger.',
        "Don't use a plug that is hot, wet or damaged.",
      ],
    },
  },
  {
    id: 'reduced-power',
    name: 'Reduced power',
    color: 'amber',
    shape: 'A turtle, often in a circle',
    keywords: 'tortoise limited limp mode slow down EV',
    powertrains: HIGH_VOLTAGE_POWERTRAINS,
    steady: {
      severity: 'urgent',
      meaning:
        'Power is limited because the drive battery is almost empty, too hot or too cold, or has a fault. You may not keep up with traffic.',
      steps: [
        "Don't try to pass. Leave fast traffic and stop somewhere safe while you still can.",
        'If the battery is low and you are not at a charger, call for help.',
        'Otherwise let the vehicle rest. Have it checked if the light stays on in mild weather.',
      ],
    },
    flashing: null,
  },
  {
    id: 'low-charge',
    name: 'Low charge',
    color: 'amber',
    shape: 'A charging station, or a nearly empty battery',
    keywords: 'EV range plug pump high voltage',
    powertrains: ['bev'],
    steady: {
      severity: 'soon',
      meaning: 'The drive battery is running low. Power drops shortly before it is empty.',
      steps: [
        'Go to the nearest charger.',
        'Slow down and turn the heat or air conditioning down to stretch the range.',
        "If you can't reach a charger, stop somewhere safe before the battery runs out.",
      ],
    },
    flashing: null,
  },
] as const satisfies readonly WarningLight[];
