import type glyphMap from '../assets/icons/glyphMap.json';

/** Any Material Community icon can be added: use its name, then run `npm run icons`. */
export type IconName = keyof typeof glyphMap;
