import { calculateRangeTrend } from '@lib/domain/rangeTrend';

import {
  formatChargeSpan,
  formatChargingCost,
  formatEnergyPrice,
  formatRangeChange,
} from './formatEv';

describe('formatEnergyPrice', () => {
  it.each([
    [24, '24¢'],
    [13.46, '13.5¢'],
    [105.2, '$1.05'],
  ])('formats %d cents as %s', (centsPerKwh, expected) => {
    expect(formatEnergyPrice(centsPerKwh)).toBe(expected);
  });
});

describe('formatChargingCost', () => {
  it('tells a free session from one of unknown cost', () => {
    expect([0, null].map(formatChargingCost)).toEqual(['Free', undefined]);
  });
});

describe('formatChargeSpan', () => {
  it.each([
    [0, 80, '0% to 80%'],
    [34, null, 'From 34%'],
    [null, 80, 'To 80%'],
    [null, null, null],
  ])('formats %s and %s as %s', (startPercent, endPercent, expected) => {
    expect(formatChargeSpan({ startPercent, endPercent })).toBe(expected);
  });
});

describe('formatRangeChange', () => {
  it.each([
    ['2026-01-15', 285, '5% less than in January'],
    ['2025-06-15', 303, '1% more than in June 2025'],
    ['2026-12-01', 300, 'Same as on Dec 1'],
  ])('compares 300 mi on %s with %i mi today', (startDate, endRange, expected) => {
    const readings = [
      { date: startDate, estimatedRange: 300, batteryPercent: 100, unit: 'mi' },
      { date: '2026-12-18', estimatedRange: endRange, batteryPercent: 100, unit: 'mi' },
    ];

    expect(formatRangeChange(calculateRangeTrend(readings, 'mi'), '2026-12-18')).toBe(expected);
  });
});
