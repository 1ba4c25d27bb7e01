import { POWERTRAINS } from '@contracts/common';

import { findWarningLight, listAdvice, searchWarningLights } from './warningLightGuide';

function searchIds(powertrain, query = '') {
  return searchWarningLights(powertrain, query).map((light) => light.id);
}

describe('powertrain filter', () => {
  it.each(['bev', 'fcev'])('gives a %s no advice about an engine, oil or exhaust', (powertrain) => {
    const advice = searchWarningLights(powertrain, '').map((light) => [
      light.name,
      light.steady,
      light.flashing,
    ]);
    expect(JSON.stringify(advice)).not.toMatch(/\b(engine|oil|exhaust)\b/i);
  });

  it('lists the glow plug light for diesel only', () => {
    expect(
      POWERTRAINS.filter((powertrain) => searchIds(powertrain).includes('glow-plugs')),
    ).toEqual(['diesel']);
  });

  it('lists the hydrogen leak light for fuel-cell only', () => {
    expect(
      POWERTRAINS.filter((powertrain) => searchIds(powertrain).includes('hydrogen-leak')),
    ).toEqual(['fcev']);
  });

  it('lists both engine and high-voltage lights for a plug-in hybrid', () => {
    expect(searchIds('phev')).toEqual(
      expect.arrayContaining(['oil-pressure', 'electric-drive', 'charging-cable']),
    );
  });
});

describe('search', () => {
  it.each([
    ['TPMS', ['tire-pressure']],
    ['  Check-Engine ', ['check-engine']],
    ['tyres', ['tire-pressure']],
    ['horsesh', ['tire-pressure']],
    ['the red oil light is on', ['oil-pressure']],
    ['oil li', ['oil-pressure', 'oil-level']],
    ['yellow triangle', ['master-warning']],
  ])('matches "%s"', (query, expectedIds) => {
    expect(searchIds('gas', query)).toEqual(expectedIds);
  });

  it('returns nothing for an unknown word', () => {
    expect(searchIds('gas', 'banana')).toEqual([]);
  });

  it('treats regular expression syntax as punctuation', () => {
    expect(searchIds('gas', '(ABS*')).toEqual(['anti-lock-brakes']);
  });
});

describe('listAdvice', () => {
  it.each([
    ['check-engine', ['flashing', 'steady']],
    ['tire-pressure', ['steady', 'flashing']],
    ['oil-pressure', ['either']],
  ])('orders the advice for %s as %j', (id, expectedPatterns) => {
    expect(listAdvice(findWarningLight(id)).map(({ pattern }) => pattern)).toEqual(
      expectedPatterns,
    );
  });
});
