import { buildTrip, buildVehicle } from '../../../dev/builders';
import { renderTaxReport } from './taxReport';

function renderMarkup(trips, { yearDistance = null, vehicle = buildVehicle() } = {}) {
  return renderTaxReport({
    year: 2026,
    today: '2027-01-10',
    logs: [{ vehicle, trips, yearDistance }],
  });
}

const renderText = (...args) =>
  renderMarkup(...args)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('adds business parking and tolls to the deduction', () => {
  const text = renderText([buildTrip({ distance: 100, parkingAndTollsCents: 450 })]);
  expect(text).toContain('Total deduction $80.50');
});

test('explains the rounding difference', () => {
  const trips = Array.from({ length: 1800 }, () => buildTrip({ date: '2026-03-01', distance: 7 }));
  expect(renderText(trips)).toMatch(/gives \$9,135\.00\..*adds up to \$9,144\.00, \$9\.00 more/);
});

test('states that the total miles are unknown without readings', () => {
  expect(renderText([buildTrip()])).toContain('Total for the year Unknown');
});

test('labels interpolated total miles as estimated', () => {
  const yearDistance = { distance: 12_000, isWholeYear: true, isEstimated: true };
  expect(renderText([buildTrip()], { yearDistance })).toContain(
    'Total for the year, estimated 12,000',
  );
});

test('marks provisional rates', () => {
  expect(renderText([buildTrip({ isRateProvisional: true })])).toContain('76¢ (provisional)');
});

test('counts incomplete business trips', () => {
  expect(renderText([buildTrip({ purpose: null }), buildTrip()])).toContain(
    '1 business trip without a purpose or a destination',
  );
});

test("keeps the user's text as text", () => {
  const text = '<img src=x>';
  const markup = renderMarkup([buildTrip({ purpose: text, destination: text })], {
    vehicle: buildVehicle({ nickname: text, make: text }),
  });
  expect(markup).not.toContain('<img');
});
