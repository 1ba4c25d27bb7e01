import { STANDARD_ITEMS } from '@constants/scheduleTemplates';

import { suggestCategory, suggestScheduleCodes } from './lineItemSuggestions';

const standardItems = Object.entries(STANDARD_ITEMS).map(([code, { title }]) => ({ code, title }));
const suggestCodes = (description, items = standardItems) =>
  suggestScheduleCodes([{ description }], items);

describe('suggestCategory', () => {
  it.each([
    ['Oil change', 'oil'],
    ['Oil filter', 'filters'],
    ['Oil pan gasket', 'repair'],
    ['Brake fluid flush', 'fluids'],
    ['Front brake pads', 'brakes'],
    ['4 new tires', 'tires'],
    ['Tire disposal fee', 'other'],
    ['Car wash', 'other'],
  ])('files "%s" under %s', (description, expected) => {
    expect(suggestCategory(description)).toBe(expected);
  });
});

describe('suggestScheduleCodes', () => {
  it.each(standardItems)('recognizes "$title" by its own title', ({ code, title }) => {
    expect(suggestCodes(title)).toContain(code);
  });

  it.each([
    ['Synthetic oil, 4 qt', ['oil']],
    ['0W-20 FULL SYN', ['oil']],
    ['Oil & filter change, rotate tires', ['oil', 'tireRotation']],
    ['Cabin air filter', ['cabinFilter']],
    ['Air filter', ['engineAirFilter']],
    ['Transmission oil service', ['transmissionFluid']],
    ['Replace 12 V battery', ['auxiliaryBattery']],
  ])('reads "%s" as %j', (description, expected) => {
    expect(suggestCodes(description)).toEqual(expected);
  });

  it.each([
    'Oil filter',
    'Oil pan gasket',
    'Diagnose oil leak',
    'Ignition coil',
    'Top off brake fluid',
    'Inspect air filter',
    'Spark plugs - declined',
    '',
  ])('suggests nothing for "%s"', (description) => {
    expect(suggestCodes(description)).toEqual([]);
  });

  it('finds a custom item by its title', () => {
    const items = [{ code: 'custom-1', title: 'Wipers' }];

    expect(suggestCodes('Front wiper blades', items)).toEqual(['custom-1']);
  });

  it("suggests only items of the vehicle's schedule", () => {
    const items = [{ code: 'tireRotation', title: 'Tire rotation' }];

    expect(suggestCodes('Oil change', items)).toEqual([]);
  });
});
