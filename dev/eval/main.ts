import { createChatModel } from '../../functions/src/model/chatModel';
import { parseChatSettings } from '../functions/chatSettings';
import { formatReport } from './formatReport';
import { runEvaluation } from './runEvaluation';

async function printEvaluation(): Promise<void> {
  const model = createChatModel(parseChatSettings(process.env));
  console.log(formatReport(await runEvaluation(model)));
}

printEvaluation().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
