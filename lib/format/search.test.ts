import {
  createSearchIndex,
  findMatches,
  getDiagnosisSearchText,
  getServiceSearchText,
} from './search';

const brakeJob = {
  shop: "José's Garage",
  date: '2026-03-14',
  totalCents: 123456,
  lineItems: [{ description: 'Front pads (ceramic)', category: 'brakes' }],
  scheduleCodes: [],
};
const rotation = {
  shop: null,
  date: '2025-11-02',
  totalCents: null,
  lineItems: [],
  scheduleCodes: ['rotation'],
};
const titles = new Map([['rotation', 'Tire rotation']]);
const index = createSearchIndex([brakeJob, rotation], (record) =>
  getServiceSearchText(record, titles),
);

describe('service record search', () => {
  it.each([
    ['shop, without its accent', 'jose'],
    ['shop, with a curly apostrophe', 'José’s'],
    ['description, in any case', 'PADS'],
    ['description with punctuation', '(ceramic'],
    ['category', 'brakes'],
    ['total as it is shown', '$1,234.56'],
    ['month and year', 'march 2026'],
    ['words in any order', ' garage  front '],
  ])('finds a record by %s', (_field, query) => {
    expect(findMatches(index, query)).toEqual([brakeJob]);
  });

  it('finds a record by a schedule item that it completed', () => {
    expect(findMatches(index, 'tire')).toEqual([rotation]);
  });

  it('matches only at the start of a word', () => {
    expect(findMatches(index, 'ads')).toEqual([]);
  });

  it('requires every word', () => {
    expect(findMatches(index, 'pads rotation')).toEqual([]);
  });

  it('does not match absent fields', () => {
    expect(findMatches(index, 'null')).toEqual([]);
  });

  it('returns every record for a blank query', () => {
    expect(findMatches(index, '  ')).toEqual([brakeJob, rotation]);
  });
});

describe('diagnosis search', () => {
  const diagnosis = {
    title: 'Low tire pressure',
    note: 'After the pothole',
    explanation: 'One valve may leak.',
    severity: 'soon',
    date: '2026-12-12',
  };

  it.each(['pressure', 'pothole', 'valve', 'soon'])('finds a diagnosis by "%s"', (query) => {
    const diagnosisIndex = createSearchIndex([diagnosis], getDiagnosisSearchText);

    expect(findMatches(diagnosisIndex, query)).toEqual([diagnosis]);
  });
});
