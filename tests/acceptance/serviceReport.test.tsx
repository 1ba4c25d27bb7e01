import { screen } from '@testing-library/react-native';

import { buildServiceRecord, buildVehicle } from '../../dev/builders';
import { advanceTime, press, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function renderReportScreen(options = {}) {
  const serviceRecords = [buildServiceRecord({ shop: 'Northside Auto', photoId: 'receipt' })];
  return renderApp({ url: '/service-report', records: { serviceRecords }, ...options });
}

async function sharePdf({ pdfPrinter }) {
  await press('Share PDF');
  await advanceTime(100);
  return pdfPrinter.sharedDocuments[0];
}

test('the PDF has the vehicle and each service with its items', async () => {
  const { services } = await renderReportScreen();

  expect(await sharePdf(services)).toEqual({
    name: 'Service-history-2020-Honda-Civic.pdf',
    html: expect.stringMatching(/2020 Honda Civic.*Northside Auto.*Oil change.*\$80\.00/s),
  });
});

test('receipt photos are left out by default', async () => {
  const { services } = await renderReportScreen();

  expect((await sharePdf(services)).html).not.toContain('<img');
});

test('receipt photos can be added', async () => {
  const { services } = await renderReportScreen();

  await setSwitch('Receipt photos', true);

  expect((await sharePdf(services)).html).toContain('src="data:image/jpeg;base64,/9j/');
});

test('costs can be left out', async () => {
  const { services } = await renderReportScreen();

  await setSwitch('Costs', false);

  expect((await sharePdf(services)).html).not.toContain('$');
});

test.each([
  ['missing', ({ mediaStore }) => mediaStore.files.clear()],
  ['damaged', ({ photoSource }) => (photoSource.failsEncoding = true)],
])('a %s receipt photo is reported and the rest is shared', async (_, arrange) => {
  const { services } = await renderReportScreen({ arrange });
  await setSwitch('Receipt photos', true);

  const { html } = await sharePdf(services);

  expect(html).toContain('Northside Auto');
  expect(screen.getByText(/leaves out 1 receipt photo/)).toBeOnTheScreen();
});

test('a failure is reported', async () => {
  const { services } = await renderReportScreen();
  services.pdfPrinter.isFailing = true;

  await sharePdf(services);

  expect(screen.getByText(/Couldn't create the PDF/)).toBeOnTheScreen();
});

test('a vehicle without services offers to add one', async () => {
  await renderApp({ url: '/service-report', vehicles: [buildVehicle()] });

  expect(await screen.findByLabelText('Add a service')).toBeOnTheScreen();
});
