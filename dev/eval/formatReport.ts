import groupBy from 'lodash/groupBy';

import { isCheckPassed } from './checks';
import type { CaseResult } from './runEvaluation';

function formatMismatches({ name, checks }: CaseResult): string[] {
  return checks
    .filter((check) => !isCheckPassed(check))
    .map(
      ({ metric, expected, actual }) =>
        `${name}, ${metric}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
    );
}

function formatScores(results: CaseResult[]): string[] {
  const checks = results.flatMap((result) => result.checks);
  return Object.entries(groupBy(checks, 'metric')).map(
    ([metric, group]) => `${metric}: ${group.filter(isCheckPassed).length} of ${group.length}`,
  );
}

function formatLatency(results: CaseResult[]): string {
  const latenciesMs = results.map(({ latencyMs }) => latencyMs).sort((a, b) => a - b);
  const medianMs = latenciesMs[Math.floor(latenciesMs.length / 2)];
  return `latency: median ${medianMs} ms, maximum ${latenciesMs.at(-1)} ms`;
}

export function formatReport(results: CaseResult[]): string {
  const mismatches = results.flatMap(formatMismatches);
  return [...mismatches, '', ...formatScores(results), formatLatency(results)].join('\n');
}
