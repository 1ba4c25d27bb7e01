import { fireEvent, screen } from '@testing-library/react-native';

import { buildVehicle } from '../../dev/builders';
import {
  fillField,
  navigateBack,
  navigateTo,
  press,
  setSwitch,
  triggerEvent,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const GAS_TITLE = /Low oil pressure/;

function renderDiagnose(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/diagnose', vehicles: [buildVehicle()], hasConsent: true, ...options });
}

async function submitPhoto() {
  await press('Library');
  await press('Get diagnosis');
}

describe('a successful diagnosis', () => {
  test('shows the severity, the answer and the disclaimer', async () => {
    await renderDiagnose();
    await submitPhoto();

    expect(screen.getByRole('heading', { name: GAS_TITLE })).toBeOnTheScreen();
    expect(screen.getByText('Urgent')).toBeOnTheScreen();
    expect(screen.getByText('Stop driving if safe and seek help.')).toBeOnTheScreen();
    expect(screen.getByText(/not a substitute for a licensed mechanic/)).toBeOnTheScreen();
  });

  test('sends the photo, the note and the vehicle description, and nothing else', async () => {
    const vehicle = buildVehicle({
      make: 'Kia',
      model: 'EV6',
      year: 2024,
      powertrain: 'bev',
      nickname: 'Private',
    });
    const { services } = await renderDiagnose({ vehicles: [vehicle] });
    await fillField('Note (optional)', 'Since Monday');
    await press('New noise');
    await submitPhoto();

    expect(services.aiClient.requests.diagnose).toEqual([
      {
        consent: true,
        photo: expect.stringMatching(/^\/9j\//),
        note: 'Since Monday, New noise',
        make: 'Kia',
        model: 'EV6',
        year: 2024,
        powertrain: 'bev',
        odometer: 50_000,
        unit: 'mi',
      },
    ]);
  });

  test('re-encodes the photo with a long edge of 1,568 px', async () => {
    const { services } = await renderDiagnose();
    await press('Library');

    expect(services.photoSource.encodedLongEdges).toEqual([1568]);
  });

  test('stores the photo with its record and leaves no temporary file', async () => {
    const { services, readStoredData } = await renderDiagnose();
    await submitPhoto();

    const { records } = await readStoredData();
    expect(await services.mediaStore.listIds()).toEqual([records.diagnoses[0].photoId]);
    expect(services.photoSource.temporaryUris.size).toBe(0);
  });

  test('is on Home after a relaunch', async () => {
    const { relaunch } = await renderDiagnose();
    await submitPhoto();
    await relaunch();

    expect(screen.getByText(GAS_TITLE)).toBeOnTheScreen();
  });

  test('counts once against the quota', async () => {
    await renderDiagnose({ usage: { diagnoses: 1 } });
    await submitPhoto();
    await navigateBack();

    expect(screen.getByText('3 of 5 left this month')).toBeOnTheScreen();
  });
});

describe('a request in progress', () => {
  async function submitAndHold(options: Parameters<typeof renderApp>[0] = {}) {
    const app = await renderDiagnose(options);
    const release = app.services.aiClient.holdAt('waiting');
    await submitPhoto();
    return { ...app, releaseAnswer: () => triggerEvent(release) };
  }

  test('is sent once for a double tap', async () => {
    const { services } = await renderDiagnose();
    await press('Library');
    const button = screen.getByLabelText('Get diagnosis');
    await triggerEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.aiClient.requests.diagnose).toHaveLength(1);
  });

  test('returns to the draft when cancelled, and saves nothing', async () => {
    const { readStoredData } = await submitAndHold();
    await press('Cancel');

    expect(screen.getByLabelText('Get diagnosis')).toBeEnabled();
    expect((await readStoredData()).records.diagnoses).toEqual([]);
  });

  test('offers its result in a toast after the user has left', async () => {
    const { releaseAnswer } = await submitAndHold();
    await navigateTo('/settings');
    await releaseAnswer();
    await press('View');

    expect(screen.getByRole('heading', { name: GAS_TITLE })).toBeOnTheScreen();
  });

  test('is saved to the vehicle that was active at submit', async () => {
    const vehicles = [
      buildVehicle({ id: 'first', nickname: 'Commuter' }),
      buildVehicle({ id: 'second', nickname: 'Weekender' }),
    ];
    const { releaseAnswer, readStoredData } = await submitAndHold({ vehicles, isPro: true });
    await press(/^Commuter/);
    await press(/Weekender/);
    await releaseAnswer();

    const { settings, recordsByVehicleId } = await readStoredData();
    expect(settings.activeVehicleId).toBe('second');
    expect(recordsByVehicleId.first.diagnoses).toHaveLength(1);
    expect(recordsByVehicleId.second.diagnoses).toHaveLength(0);
  });
});

describe('a failed request', () => {
  test.each([
    ['offline', "You're offline"],
    ['timeout', 'That took too long'],
    ['unreadable', "Couldn't read the answer, try again"],
    ['unusablePhoto', "Couldn't use that photo"],
    ['busy', 'The service is busy'],
  ] as const)(
    '%s has its own message, and nothing is saved or counted',
    async (failure, message) => {
      const { services, readStoredData } = await renderDiagnose();
      services.aiClient.failure = failure;
      await submitPhoto();

      const { records, usage } = await readStoredData();
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(records.diagnoses).toEqual([]);
      expect(usage.diagnoses).toBe(0);
      expect(await services.mediaStore.listIds()).toEqual([]);
    },
  );

  test('keeps the photo and the note for a retry', async () => {
    const { services } = await renderDiagnose();
    services.aiClient.failure = 'timeout';
    await fillField('Note (optional)', 'At idle');
    await submitPhoto();
    services.aiClient.failure = null;
    await press('Try again');

    const [firstRequest, secondRequest] = services.aiClient.requests.diagnose;
    expect(secondRequest).toEqual(firstRequest);
    expect(screen.getByText('At idle')).toBeOnTheScreen();
  });

  test('for an unusable photo offers a new one and keeps the note', async () => {
    const { services } = await renderDiagnose();
    services.aiClient.failure = 'unusablePhoto';
    await fillField('Note (optional)', 'At idle');
    await submitPhoto();
    await press('New photo');

    expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('At idle');
  });

  test('leads to the warning light guide', async () => {
    const { services } = await renderDiagnose();
    services.aiClient.failure = 'offline';
    await submitPhoto();
    await press('Look up a warning light');

    expect(screen.getByRole('heading', { name: /^Warning light/ })).toBeOnTheScreen();
  });
});

describe('before submitting', () => {
  test('a read-only vehicle takes no photo', async () => {
    const vehicles = [buildVehicle({ id: 'first' }), buildVehicle({ id: 'second' })];
    await renderDiagnose({ vehicles, settings: { activeVehicleId: 'second' } });

    expect(screen.getByText('This vehicle is read-only')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Camera')).toBeNull();
  });

  test('a used quota disables submit beside the message and an upgrade button', async () => {
    await renderDiagnose({ usage: { diagnoses: 5 } });
    await press('Library');

    expect(screen.getByLabelText('Get diagnosis')).toBeDisabled();
    expect(screen.getByText(/used this month's 5 free diagnoses/)).toBeOnTheScreen();
    await press('Upgrade');
    expect(screen.getByText('Milewright Pro')).toBeOnTheScreen();
  });

  test('the quota resets in a new month', async () => {
    await renderDiagnose({ usage: { monthKey: '2026-11', diagnoses: 5 } });

    expect(screen.getByText('5 of 5 left this month')).toBeOnTheScreen();
  });

  test('with consent off, a prompt shows and nothing can be submitted', async () => {
    await renderDiagnose({ hasConsent: false });
    await press('Library');

    expect(screen.getByText('AI access is off')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Get diagnosis')).toBeNull();
  });

  test('the photo is kept while the user turns consent on', async () => {
    await renderDiagnose({ hasConsent: false });
    await press('Library');
    await press('Turn on AI access');
    await setSwitch('Allow AI features', true);
    await navigateBack();

    expect(screen.getByLabelText('Get diagnosis')).toBeEnabled();
  });

  test('a note over 120 characters names the limit and blocks submit', async () => {
    await renderDiagnose();
    await press('Library');
    await fillField('Note (optional)', 'x'.repeat(121));

    expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shorten the note to continue')).toBeDisabled();
  });

  test('a file that is not an image is refused with a message', async () => {
    const { services } = await renderDiagnose();
    services.photoSource.failsEncoding = true;
    await press('Library');

    expect(screen.getByText(/photo couldn't be opened/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a photo to continue')).toBeDisabled();
  });

  test('removing the photo deletes its temporary file', async () => {
    const { services } = await renderDiagnose();
    await press('Library');
    await press('Remove photo');

    expect(services.photoSource.temporaryUris.size).toBe(0);
  });
});
