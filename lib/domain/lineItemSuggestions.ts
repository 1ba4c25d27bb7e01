import type { LineItem, ServiceCategory } from '@contracts/extractReceipt';

import type { ScheduleItem } from './records/maintenance';

/** The first match wins, so "oil filter" is a filter and "brake fluid" a fluid. */
const CATEGORY_PATTERNS: readonly [ServiceCategory, RegExp][] = [
  ['other', /\b(tax|fees?|coupon|discount|disposal|supplies)\b/i],
  ['filters', /\bfilters?\b/i],
  ['repair', /\b(leak|gasket|pump|belt|hose|alternator|starter|strut|shock|spark plug)s?\b/i],
  ['fluids', /\b(fluids?|coolant|antifreeze|flush|atf)\b/i],
  ['oil', /\b(oil|lube|lof|\dw-?\d\d)\b/i],
  ['tires', /\b(tire|tyre|wheel|alignment|rotation)s?\b/i],
  ['brakes', /\b(brake|rotor|caliper|pad)s?\b/i],
  ['battery', /\bbatter(y|ies)\b/i],
  ['inspection', /\b(inspection|smog|emissions?|diagnos\w+)\b/i],
  ['repair', /\b(repair|replace\w*|labou?r)\b/i],
];

export function suggestCategory(description: string): ServiceCategory {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? 'other';
}

interface WorkPattern {
  includes: RegExp;
  excludes?: RegExp;
}

// A wrong suggestion hides a service that is due, so a doubtful line suggests nothing.
const NOT_PERFORMED_PATTERN =
  /\b(declined|recommend\w*|deferred|estimate|quote|coupon|disposal)\b/i;
const PARTIAL_WORK_PATTERN = /\b(leak|top(ped)?[ -]?(off|up)|check\w*|inspect\w*|level)\b/i;

type PatternsByCode = Partial<Record<string, WorkPattern>>;

/** Items that a check or a top-off does not complete. */
const REPLACEMENT_PATTERNS: PatternsByCode = {
  oil: {
    includes: /\b(oil|lof|\dw-?\d\d)\b/i,
    excludes:
      /\b(gear|trans\w*|differential|pan|pump|cooler|sensor|gasket|seal|cap|plug)\b|^oil filter/i,
  },
  sparkPlugs: { includes: /\bspark ?plugs?\b/i, excludes: /\b(wires?|boots?)\b/i },
  transmissionFluid: { includes: /\batf\b|\b(trans\w*|cvt)\b.*\b(fluid|flush|service|oil)\b/i },
  engineAirFilter: { includes: /\bair (filter|cleaner)/i, excludes: /\b(cabin|pollen)\b/i },
  fuelFilter: { includes: /\bfuel filter/i },
  tireRotation: { includes: /\brotat(e|ed|ion)\b/i },
  batteryCoolant: { includes: /\b(battery|inverter|hv)\b.*\bcoolant\b/i },
  cabinFilter: { includes: /\b(cabin|pollen)\b.*\bfilter/i },
  brakeFluid: { includes: /\bbrake (fluid|flush)/i },
  coolant: { includes: /\b(coolant|antifreeze)\b/i, excludes: /\b(hose|pump|sensor|cap)\b/i },
};

const CHECK_PATTERNS: PatternsByCode = {
  auxiliaryBattery: { includes: /\b(12[ -]?v(olt)?|aux\w*)\b.*\bbattery\b/i },
  softwareCheck: { includes: /\b(software|firmware)\b/i },
  hydrogenInspection: { includes: /\bhydrogen\b.*\b(inspect|check)/i },
};

function matchesPattern(description: string, { includes, excludes }: WorkPattern): boolean {
  return includes.test(description) && !excludes?.test(description);
}

/** "Wipers" is found in "Front wiper blades". */
function containsTitle(description: string, title: string): boolean {
  const listStems = (text: string) =>
    text
      .toLowerCase()
      .split(/[\s,.]+/)
      .map((word) => word.replace(/s$/, ''));
  const descriptionStems = listStems(description);
  return listStems(title).every((stem) => descriptionStems.includes(stem));
}

function completesItem(description: string, { code, title }: ScheduleItem): boolean {
  const replacement = REPLACEMENT_PATTERNS[code];
  if (replacement) {
    return matchesPattern(description, replacement) && !PARTIAL_WORK_PATTERN.test(description);
  }
  const check = CHECK_PATTERNS[code];
  return check ? matchesPattern(description, check) : containsTitle(description, title);
}

/** Returns the codes of the schedule items that the line items appear to have completed. */
export function suggestScheduleCodes(
  lineItems: readonly Pick<LineItem, 'description'>[],
  scheduleItems: readonly ScheduleItem[],
): string[] {
  const descriptions = lineItems
    .map((lineItem) => lineItem.description.trim())
    .filter((description) => description !== '' && !NOT_PERFORMED_PATTERN.test(description));
  return scheduleItems
    .filter((item) => descriptions.some((description) => completesItem(description, item)))
    .map((item) => item.code);
}
