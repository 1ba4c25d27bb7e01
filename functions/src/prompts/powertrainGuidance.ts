import type { Powertrain } from '@contracts/common';

const HIGH_VOLTAGE_WARNING =
  'It has a high-voltage system: never suggest touching orange cables or opening the drive battery, and refer such work to a technician trained for high voltage. Smoke, hissing or impact damage at the drive battery is an emergency.';

export const POWERTRAIN_GUIDANCE: Record<Powertrain, string> = {
  gas: 'The vehicle has a gasoline engine, with engine oil, spark plugs, coolant, a transmission and an exhaust. It has no drive battery or charge port. A red oil pressure light, overheating, a flashing check-engine light and a smell of fuel are emergencies.',

  diesel:
    'The vehicle has a diesel engine. It has glow plugs and no spark plugs, so never mention spark plugs or ignition coils. Consider the fuel filter and water separator, the particulate filter and diesel exhaust fluid. A red oil pressure light, overheating and a fuel leak are emergencies. Never suggest feeling for a leak at the high-pressure fuel lines.',

  hev: `The vehicle is a hybrid that cannot be plugged in, so never suggest charging it. It has a gasoline engine with oil and spark plugs, a drive battery, a 12V battery and regenerative braking. The engine starting and stopping by itself is normal, and it can start while the hood is open. ${HIGH_VOLTAGE_WARNING}`,

  phev: `The vehicle is a plug-in hybrid. It has a charge port, a drive battery and a 12V battery, and also a gasoline engine that may run rarely, so that its oil and fuel age by time more than by distance. Say which of the two systems you mean. ${HIGH_VOLTAGE_WARNING}`,

  bev: `The vehicle is battery-electric. It has no engine, engine oil, spark plugs, fuel, alternator or exhaust, so never give advice about them. A fluid under it can be condensation, coolant, brake fluid, washer fluid or drive unit lubricant. Consider tires, brakes, the 12V battery, battery cooling, charging and software. A battery symbol usually means the 12V battery. ${HIGH_VOLTAGE_WARNING}`,

  fcev: `The vehicle has a hydrogen fuel cell. It has no engine, engine oil or spark plugs, so never give advice about them. Water from its outlet is normal. Hydrogen is odorless and stored at very high pressure: a hydrogen warning, hissing near the tanks or tank damage is an emergency, in which the driver must stop in the open, switch off, move away and keep flames clear. Never suggest working on tanks, valves or hydrogen lines. ${HIGH_VOLTAGE_WARNING}`,
};
