import { EMPTY_RECORD_SET } from '@lib/domain/records/collections';

import {
  buildCompletion,
  buildOdometer,
  buildScheduleItem,
  buildServiceRecord,
  buildVehicle,
} from '../../dev/builders';
import { renderServiceReport } from './serviceReportHtml';

function renderRecords(records, fields = {}) {
  return renderServiceReport({
    vehicle: buildVehicle({ nickname: 'Old Blue' }),
    records: { ...EMPTY_RECORD_SET, ...records },
    currentOdometer: 70_000,
    today: '2026-12-18',
    includesCosts: true,
    receipts: [],
    ...fields,
  });
}

test('names the vehicle without its nickname', () => {
  const report = renderRecords({});

  expect(report).toContain('2020 Honda Civic');
  expect(report).not.toContain('Old Blue');
});

test('adds up the known totals', () => {
  const serviceRecords = [7_560, null, 1_000].map((totalCents) =>
    buildServiceRecord({ totalCents }),
  );

  expect(renderRecords({ serviceRecords })).toContain('$85.60');
});

test('prints no amount for an unknown cost', () => {
  const lineItems = [{ description: 'Recall fix', category: 'repair', amountCents: null }];
  const serviceRecords = [buildServiceRecord({ lineItems, totalCents: null })];

  expect(renderRecords({ serviceRecords })).not.toContain('$');
});

test('prints no amount when costs are switched off', () => {
  const report = renderRecords(
    { serviceRecords: [buildServiceRecord()] },
    { includesCosts: false },
  );

  expect(report).not.toContain('$');
});

test("converts an odometer to the vehicle's unit", () => {
  const serviceRecords = [buildServiceRecord({ odometer: buildOdometer(100_000, 'km') })];

  expect(renderRecords({ serviceRecords })).toContain('62,137 mi');
});

test('lists maintenance that was marked done without a service record', () => {
  const scheduleItems = [buildScheduleItem({ code: 'wipers', title: 'Wiper blades' })];
  const completions = [buildCompletion({ code: 'wipers' })];

  expect(renderRecords({ scheduleItems, completions })).toContain('Wiper blades');
});

test('refers from a service to the page of its receipt', () => {
  const record = buildServiceRecord();

  const report = renderRecords(
    { serviceRecords: [buildServiceRecord(), record] },
    { receipts: [{ record, jpegBase64: '/9j/AAAA' }] },
  );

  expect(report).toMatch(/See receipt 1.*Receipt 1.*base64,\/9j\/AAAA/s);
});

test("keeps users' text as text", () => {
  const text = '<img src=x>';
  const lineItems = [{ description: text, category: 'other', amountCents: 1 }];
  const serviceRecords = [buildServiceRecord({ shop: text, lineItems })];

  const report = renderRecords({ serviceRecords }, { vehicle: buildVehicle({ make: text }) });

  expect(report).not.toContain(text);
});
