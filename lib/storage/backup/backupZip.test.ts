import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import range from 'lodash/range';

import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_PHOTO_BYTES,
  MAX_EXPORT_JSON_BYTES,
} from '@constants/backupLimits';
import { UserFacingError } from '@lib/errors';

import { buildDiagnosis, buildServiceRecord } from '../../../dev/builders';
import { buildExportData, createZipBytes, openBytes } from '../../../tests/support/backupFiles';

const DATA = buildExportData({
  serviceRecords: [buildServiceRecord({ photoId: 'receipt' })],
  diagnoses: [buildDiagnosis({ photoId: 'dashboard' })],
});
const PHOTOS = { receipt: strToU8('receipt pixels'), dashboard: strToU8('dashboard pixels') };

/** Offsets within a central directory header. */
const FIELD_OFFSETS = { flags: 8, method: 10, unpackedByteCount: 24 };
const CENTRAL_HEADER_LENGTH = 46;

function findHeaderField(bytes, path, field) {
  const headerOffset = Buffer.from(bytes).lastIndexOf(path) - CENTRAL_HEADER_LENGTH;
  return new DataView(bytes.buffer, headerOffset + FIELD_OFFSETS[field]);
}

function declareSize(bytes, path, byteCount) {
  findHeaderField(bytes, path, 'unpackedByteCount').setUint32(0, byteCount, true);
}

let zipBytes;
let files;

beforeEach(async () => {
  zipBytes = await createZipBytes(DATA, PHOTOS);
  files = unzipSync(zipBytes);
});

describe('writing', () => {
  test('holds the JSON and each photo', () => {
    expect(files).toEqual({
      'milewright.json': expect.any(Uint8Array),
      'photos/receipt.jpg': PHOTOS.receipt,
      'photos/dashboard.jpg': PHOTOS.dashboard,
    });
  });

  test('keeps a large photo whole that contains ZIP signatures', async () => {
    const receipt = strToU8('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06'.repeat(20_000));

    const backup = await openBytes(await createZipBytes(DATA, { receipt }));

    expect(Buffer.compare(await backup.readPhoto('receipt'), receipt)).toBe(0);
  });

  test('refuses more photos than a restore accepts', async () => {
    const diagnoses = range(MAX_BACKUP_ENTRY_COUNT).map(() => buildDiagnosis());

    await expect(createZipBytes(buildExportData({ diagnoses }))).rejects.toThrow('20,000 files');
  });

  test('refuses a larger photo than a restore accepts', async () => {
    const receipt = new Uint8Array(MAX_BACKUP_PHOTO_BYTES + 1);

    await expect(createZipBytes(DATA, { receipt })).rejects.toThrow('limit of 16 MB');
  });
});

describe('a backup unzipped and zipped again', () => {
  const metadata = strToU8('metadata');
  const prefixPaths = (prefix) => mapKeys(files, (_, path) => prefix + path);

  test.each([
    ['without compression', () => zipSync(files, { level: 0 })],
    [
      'by macOS',
      () =>
        zipSync({
          'Backup é/': new Uint8Array(0),
          ...prefixPaths('Backup é/'),
          'Backup é/.DS_Store': metadata,
          '__MACOSX/Backup é/._milewright.json': metadata,
          '__MACOSX/Backup é/photos/._receipt.jpg': metadata,
        }),
    ],
    [
      'by Windows',
      () =>
        zipSync({
          ...mapKeys(prefixPaths('Backup/'), (_, path) => path.replaceAll('/', '\\')),
          'Backup\\photos\\Thumbs.db': metadata,
        }),
    ],
  ])('%s opens identically', async (_, createArchive) => {
    const backup = await openBytes(createArchive());

    expect(backup.data).toEqual(DATA);
    expect(await backup.readPhoto('receipt')).toEqual(PHOTOS.receipt);
  });
});

describe('photos', () => {
  test('a missing photo leaves the others intact', async () => {
    delete files['photos/receipt.jpg'];

    expect((await openBytes(zipSync(files))).intactPhotoIds).toEqual(['dashboard']);
  });

  test('a photo with one changed byte counts as missing', async () => {
    zipBytes[Buffer.from(zipBytes).indexOf('receipt pixels')] ^= 1;

    expect((await openBytes(zipBytes)).intactPhotoIds).toEqual(['dashboard']);
  });

  test('a photo that unpacks beyond its declared size counts as missing', async () => {
    const bytes = zipSync({ ...files, 'photos/receipt.jpg': new Uint8Array(BYTES_PER_MEGABYTE) });
    declareSize(bytes, 'photos/receipt.jpg', 100);

    expect((await openBytes(bytes)).intactPhotoIds).toEqual(['dashboard']);
  });
});

describe('bad input', () => {
  test('every truncation is reported', async () => {
    for (const length of range(2, zipBytes.length)) {
      await expect(openBytes(zipBytes.slice(0, length))).rejects.toThrow('cut off or damaged');
    }
  });

  test('a changed byte never yields other records or an unexplained error', async () => {
    const index = fc.nat(zipBytes.length - 1);
    const mask = fc.integer({ min: 1, max: 255 });
    await fc.assert(
      fc.asyncProperty(index, mask, async (index, mask) => {
        const outcome = await openBytes(zipBytes.with(index, zipBytes[index] ^ mask)).then(
          (backup) => backup.data,
          (error) => error,
        );
        expect([DATA, expect.any(UserFacingError)]).toContainEqual(outcome);
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test('JSON that unpacks beyond its declared size', async () => {
    declareSize(zipBytes, 'milewright.json', 100);

    await expect(openBytes(zipBytes)).rejects.toThrow('records in this backup are damaged');
  });

  test('JSON with one changed digit', async () => {
    const bytes = zipSync(files, { level: 0 });
    bytes[Buffer.from(bytes).indexOf('8000')] ^= 1;

    await expect(openBytes(bytes)).rejects.toThrow('records in this backup are damaged');
  });

  test('an archive of another app', async () => {
    const bytes = zipSync({ 'data.json': strToU8('{}') });

    await expect(openBytes(bytes)).rejects.toThrow("isn't a Milewright backup");
  });

  test('two backups in one archive', async () => {
    const bytes = zipSync({ ...files, 'old/milewright.json': files['milewright.json'] });

    await expect(openBytes(bytes)).rejects.toThrow('more than one backup');
  });

  test('two entries with one path', async () => {
    const bytes = zipSync({ ...files, 'photos\\receipt.jpg': PHOTOS.dashboard });

    await expect(openBytes(bytes)).rejects.toThrow('two files named "photos/receipt.jpg"');
  });

  test.each(['photos/../a.jpg', 'photos\\..\\..\\a.jpg', '/photos/a.jpg', 'C:/a.jpg'])(
    'the path %s',
    async (path) => {
      const bytes = zipSync({ ...files, [path]: PHOTOS.receipt });

      await expect(openBytes(bytes)).rejects.toThrow('leads outside the backup');
    },
  );

  test('an encrypted entry', async () => {
    findHeaderField(zipBytes, 'milewright.json', 'flags').setUint8(0, 1);

    await expect(openBytes(zipBytes)).rejects.toThrow('has a password');
  });

  test('an unknown compression method', async () => {
    findHeaderField(zipBytes, 'milewright.json', 'method').setUint8(0, 14);

    await expect(openBytes(zipBytes)).rejects.toThrow('compression format');
  });
});

describe('limits', () => {
  test.each([
    ['milewright.json', MAX_EXPORT_JSON_BYTES + 1, 'The data file is over the limit of 64 MB.'],
    ['photos/receipt.jpg', MAX_BACKUP_PHOTO_BYTES + 1, 'A photo is over the limit of 16 MB.'],
    ['photos/receipt.jpg', 2 ** 31, 'The unzipped backup is over the limit of 2 GB.'],
  ])('%s of %d bytes', async (path, byteCount, expectedMessage) => {
    declareSize(zipBytes, path, byteCount);

    await expect(openBytes(zipBytes)).rejects.toThrow(expectedMessage);
  });

  test('too many entries', async () => {
    for (const index of range(MAX_BACKUP_ENTRY_COUNT)) files[`${index}`] = new Uint8Array(0);

    await expect(openBytes(zipSync(files, { level: 0 }))).rejects.toThrow('20,000 files');
  });
});
