import { calculateChargingTotals, listLocationTotals, listMonthlyTotals } from './charging';

const sessions = [
  { date: '2027-01-04', locationType: 'fast', kwh: 40, costCents: 1200 },
  { date: '2026-11-30', locationType: 'work', kwh: 10, costCents: 0 },
  { date: '2026-11-01', locationType: 'home', kwh: 50, costCents: null },
];

describe('calculateChargingTotals', () => {
  it('averages 24¢ per kWh, counting free energy but not energy of unknown cost', () => {
    expect(calculateChargingTotals(sessions)).toEqual({
      kwh: 100,
      costCents: 1200,
      centsPerKwh: 24,
    });
  });

  it('has no cost or price when no session has a cost', () => {
    expect(calculateChargingTotals([{ kwh: 50, costCents: null }])).toEqual({
      kwh: 50,
      costCents: null,
      centsPerKwh: null,
    });
  });
});

describe('listMonthlyTotals', () => {
  it('lists consecutive months across a new year, empty ones included', () => {
    expect(listMonthlyTotals(sessions, '2027-01-31', 3)).toMatchObject([
      { monthKey: '2026-11', kwh: 60 },
      { monthKey: '2026-12', kwh: 0 },
      { monthKey: '2027-01', kwh: 40 },
    ]);
  });
});

describe('listLocationTotals', () => {
  it('prices each location type that was used', () => {
    expect(listLocationTotals(sessions)).toMatchObject([
      { locationType: 'home', centsPerKwh: null },
      { locationType: 'work', centsPerKwh: 0 },
      { locationType: 'fast', centsPerKwh: 30 },
    ]);
  });
});
