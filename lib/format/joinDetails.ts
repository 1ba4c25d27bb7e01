/** Joins the parts of a detail line, leaving out absent ones: "Dec 17 · Harbor Street". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
