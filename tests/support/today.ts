/** The date of screen tests and screenshots. */
export const TODAY = '2026-12-18';
