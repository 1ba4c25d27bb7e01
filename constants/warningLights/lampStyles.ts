import type { LampColor } from './warningLight';

/** A dashboard is dark in every appearance, so these colors do not follow the palette. */
export const DASHBOARD_COLORS = { face: '#12141c', rim: '#252838' };

export const LAMP_STYLES: Record<LampColor, { label: string; hint: string; glow: string }> = {
  red: { label: 'Red', hint: 'Check before you drive on', glow: '#ff5147' },
  amber: { label: 'Amber', hint: 'Most need attention soon', glow: '#ffb020' },
};
