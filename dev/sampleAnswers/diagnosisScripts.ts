import type { Powertrain } from '@contracts/common';
import type { DiagnoseResponse } from '@contracts/diagnose';

/** `mechanicText` continues a sentence that starts with the vehicle's name. */
type Script = DiagnoseResponse;

/** These apply to every powertrain. The first pattern that matches the note wins. */
export const SCRIPTS_BY_NOTE: { pattern: RegExp; script: Script }[] = [
  {
    pattern: /burn|smoke|smell/i,
    script: {
      severity: 'urgent',
      title: 'Possible overheating part',
      explanation:
        'A burning smell or smoke can come from a dragging brake or overheating wiring. A photo can’t tell which. Pull over, switch off, and step away from the car if you see smoke.',
      mechanicText:
        'has a burning smell. Could you check for a dragging brake and for heat damage to the wiring before I drive it again?',
      themeTags: ['brakes', 'electrical'],
    },
  },
  {
    pattern: /brak|squeal|grind|noise/i,
    script: {
      severity: 'soon',
      title: 'Worn brake pads',
      explanation:
        'The pads look thin, and a squeal is often their wear indicator touching the rotor. Have them measured this week. If you hear grinding or the pedal feels soft, stop driving.',
      mechanicText:
        'makes a noise when I brake. Could you measure the pads and rotors on all four wheels and call me before replacing anything?',
      themeTags: ['brakes'],
    },
  },
  {
    pattern: /\btires?\b|\bflat\b/i,
    script: {
      severity: 'soon',
      title: 'Low tire pressure',
      explanation:
        'At least one tire is well below its recommended pressure. Cold weather is the usual cause, but it could be a slow puncture. Inflate all four to the pressure on the driver’s door sticker today.',
      mechanicText:
        'shows the tire pressure warning. Could you check all four tires for a puncture or a leaking valve?',
      themeTags: ['tires'],
    },
  },
  {
    pattern: /water|puddle|leak|drip|spot/i,
    script: {
      severity: 'informational',
      title: 'Water under the car',
      explanation:
        'A clear puddle with no smell is most likely condensation from the air conditioning, which is normal. If it’s colored, oily or sweet-smelling, have it checked.',
      mechanicText:
        'leaves a small, clear puddle after I use the air conditioning. At the next service, could you confirm that it’s only condensation?',
      themeTags: ['leak', 'climate'],
    },
  },
];

export const SCRIPTS_BY_POWERTRAIN: Record<Powertrain, Script> = {
  gas: {
    severity: 'urgent',
    title: 'Low oil pressure',
    explanation:
      'The red oil can means that the engine may not be getting enough oil. Running it like this can ruin it within minutes. Switch off, wait a few minutes and check the dipstick.',
    mechanicText:
      'showed the red oil pressure light. Could you check the oil level, test the pressure and look for leaks?',
    themeTags: ['engine', 'oil'],
  },
  diesel: {
    severity: 'soon',
    title: 'Particulate filter is filling up',
    explanation:
      'The exhaust filter probably holds more soot than short trips can burn off. Twenty minutes at highway speed often clears it. If the light stays on or flashes, book a service this week.',
    mechanicText:
      'shows the particulate filter light. Could you read the soot load and check whether regeneration completes?',
    themeTags: ['exhaust'],
  },
  hev: {
    severity: 'soon',
    title: 'Check hybrid system',
    explanation:
      'The car has stored a fault in its hybrid system. The cause can be as small as a blocked battery vent, but only a scan can tell. Drive gently to a shop, and don’t touch the orange cables.',
    mechanicText:
      'shows a hybrid system warning. Could a technician trained for high voltage read the codes and check the battery cooling?',
    themeTags: ['highVoltage', 'cooling'],
  },
  phev: {
    severity: 'soon',
    title: 'Charging was interrupted',
    explanation:
      'The car stopped charging before the battery was full. The outlet or cable is the most likely cause, so try another charger. You can keep driving on gas. Don’t use a plug that looks melted.',
    mechanicText:
      'stops charging early and shows a charging fault. Could you read the codes and inspect the charge port?',
    themeTags: ['charging'],
  },
  bev: {
    severity: 'soon',
    title: '12V battery is low',
    explanation:
      'This warning is about the small 12V battery, not the drive battery. If it runs flat, the car may not unlock or start even when fully charged. Have it tested in the next few days.',
    mechanicText:
      'shows the 12V battery warning. Could you test that battery and the converter that charges it?',
    themeTags: ['battery12v'],
  },
  fcev: {
    severity: 'urgent',
    title: 'Hydrogen leak warning',
    explanation:
      'The car may have detected hydrogen outside its tanks. Stop in the open, switch off, move everyone away and keep flames clear. Call roadside assistance, and don’t park in a garage.',
    mechanicText:
      'showed the hydrogen warning and I have stopped driving it. Could a fuel-cell technician test it for leaks?',
    themeTags: ['hydrogen', 'safety'],
  },
};
