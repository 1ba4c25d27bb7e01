import { createChatModel } from '../../functions/src/model/chatModel';
import { respondWithAnswer } from '../../tests/support/chatCompletions';
import { DIAGNOSE_RESPONSE } from '../../tests/support/functionRequests';
import { respondWithJson, startLoopbackServer } from '../../tests/support/loopbackServer';
import { parseChatSettings } from '../functions/chatSettings';
import { formatReport } from './formatReport';
import { runEvaluation } from './runEvaluation';

async function getReportLines(responder) {
  const { url } = await startLoopbackServer(responder);
  const environment = { MODEL_BASE_URL: url, MODEL_NAME: 'test-model', MODEL_API_KEY: 'test-key' };
  const model = createChatModel(parseChatSettings(environment));
  return formatReport(await runEvaluation(model)).split('\n');
}

function getLinesForAnswer(fields) {
  return getReportLines(respondWithAnswer({ isPhotoUsable: true, ...fields }));
}

it('scores each receipt field separately', async () => {
  const lines = await getLinesForAnswer({ shop: 'CORNER GARAGE', total: 1 });
  expect(lines).toEqual(
    expect.arrayContaining(['receipt shop: 1 of 5', 'receipt totalCents: 0 of 5']),
  );
});

it('scores severity agreement', async () => {
  const lines = await getLinesForAnswer({ ...DIAGNOSE_RESPONSE, severity: 'urgent' });
  expect(lines).toContain('severity: 5 of 10');
});

it('lists advice that is wrong for the powertrain', async () => {
  const lines = await getLinesForAnswer({ ...DIAGNOSE_RESPONSE, explanation: 'Add engine oil.' });
  expect(lines).toContain(
    'dashboard-battery (bev), advice fits the powertrain: expected [], received ["engine oil"]',
  );
});

it('counts a failed call as wrong even where null is expected', async () => {
  expect(await getReportLines(respondWithJson(500, {}))).toContain('receipt date: 0 of 5');
});

it('reports latency', async () => {
  const lines = await getLinesForAnswer(DIAGNOSE_RESPONSE);
  expect(lines.at(-1)).toMatch(/^latency: median \d+ ms, maximum \d+ ms$/);
});

it('names a missing variable', () => {
  const environment = { MODEL_BASE_URL: 'http://127.0.0.1', MODEL_NAME: 'test-model' };
  expect(() => parseChatSettings(environment)).toThrow('MODEL_API_KEY');
});
