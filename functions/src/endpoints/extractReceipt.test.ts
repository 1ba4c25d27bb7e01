import { EXTRACT_RECEIPT_REQUEST } from '../../../tests/support/functionRequests';
import { extractReceipt } from './extractReceipt';

it('reports a photo that is not a receipt, whatever was read from it', async () => {
  const model = { extractReceipt: async () => ({ isPhotoUsable: false, shop: 'Main Street' }) };
  await expect(extractReceipt(model, EXTRACT_RECEIPT_REQUEST)).rejects.toMatchObject({
    code: 'unusablePhoto',
  });
});
