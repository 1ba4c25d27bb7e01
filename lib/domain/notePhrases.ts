const SEPARATOR = ', ';

function splitNote(note: string): string[] {
  return note.trim().split(SEPARATOR).filter(Boolean);
}

export function hasPhrase(note: string, phrase: string): boolean {
  return splitNote(note).includes(phrase);
}

/** Adds `phrase` to the end of `note`, or takes it out. Typed text stays. */
export function togglePhrase(note: string, phrase: string): string {
  const parts = splitNote(note);
  const nextParts = parts.includes(phrase)
    ? parts.filter((part) => part !== phrase)
    : [...parts, phrase];
  return nextParts.join(SEPARATOR);
}
