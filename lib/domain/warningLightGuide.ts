import { BODY_LIGHTS } from '@constants/warningLights/bodyLights';
import { CHASSIS_LIGHTS } from '@constants/warningLights/chassisLights';
import { DIESEL_LIGHTS } from '@constants/warningLights/dieselLights';
import { ELECTRIC_LIGHTS } from '@constants/warningLights/electricLights';
import { ENGINE_LIGHTS } from '@constants/warningLights/engineLights';
import type { LampColor, LightAdvice, WarningLight } from '@constants/warningLights/warningLight';
import type { Powertrain } from '@contracts/common';
import { createSearchIndex, findMatches } from '@lib/format/search';

const LIGHT_DEFINITIONS = [
  ...ENGINE_LIGHTS,
  ...CHASSIS_LIGHTS,
  ...ELECTRIC_LIGHTS,
  ...DIESEL_LIGHTS,
  ...BODY_LIGHTS,
];

export type WarningLightId = (typeof LIGHT_DEFINITIONS)[number]['id'];
export type GuideEntry = WarningLight & { id: WarningLightId };

export type LightPattern = 'steady' | 'flashing' | 'either';

interface PatternAdvice {
  pattern: LightPattern;
  advice: LightAdvice;
}

const GUIDE_ENTRIES: readonly GuideEntry[] = LIGHT_DEFINITIONS;

const COLOR_KEYWORDS: Record<LampColor, string> = { red: 'red', amber: 'amber yellow orange' };

/** Every light matches these, so they never narrow a query such as "the oil light is on". */
const GENERIC_KEYWORDS =
  'a an and the my is in on of with like looks lights lamp symbol icon sign warning dashboard ' +
  'steady flashing blinking';

function getSearchText({ name, shape, keywords, color }: GuideEntry): string {
  return [name, shape, keywords, COLOR_KEYWORDS[color], GENERIC_KEYWORDS].join(' ');
}

export function findWarningLight(id: string): GuideEntry | undefined {
  return GUIDE_ENTRIES.find((entry) => entry.id === id);
}

/** Returns the lights of `powertrain` that match every word of `query`; all for a blank query. */
export function searchWarningLights(powertrain: Powertrain, query: string): GuideEntry[] {
  const entries = GUIDE_ENTRIES.filter((entry) => entry.powertrains.includes(powertrain));
  return findMatches(createSearchIndex(entries, getSearchText), query);
}

/** Urgent advice comes first, so that it is read without scrolling. */
export function listAdvice({ steady, flashing }: WarningLight): PatternAdvice[] {
  if (!flashing) return [{ pattern: 'either', advice: steady }];
  const adviceList: PatternAdvice[] = [
    { pattern: 'steady', advice: steady },
    { pattern: 'flashing', advice: flashing },
  ];
  return flashing.severity === 'urgent' ? adviceList.reverse() : adviceList;
}
