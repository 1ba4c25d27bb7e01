import deburr from 'lodash/deburr';

const MAX_PART_LENGTH = 40;

/**
 * Joins `parts`, which may hold users' text, into a name that every file system and share target
 * accepts: "Mileage-2026-Moms-Citroen.csv".
 */
export function createFileName(parts: (string | number)[], extension: string): string {
  const words = parts.flatMap(
    (part) =>
      deburr(String(part))
        .slice(0, MAX_PART_LENGTH)
        .replace(/['’]/g, '')
        .match(/[A-Za-z0-9]+/g) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
