import maxBy from 'lodash/maxBy';
import sum from 'lodash/sum';

import type { AnnualSummaryRequest, AnnualSummaryResponse } from '@contracts/annualSummary';
import type { Powertrain } from '@contracts/common';
import { formatCents, formatCount } from '@lib/format/formatNumber';

const ADVICE_BY_POWERTRAIN: Record<Powertrain, string> = {
  gas: 'keep oil changes on time and have the brakes measured at each tire rotation',
  diesel: 'change the fuel filter on time and take a long drive now and then to clear soot',
  hev: 'keep oil changes on time and keep the hybrid battery’s vent clear',
  phev: 'change the oil by date, even if the engine rarely runs',
  bev: 'rotate the tires often and have the 12V battery tested before winter',
  fcev: 'book the hydrogen system inspection early, since few shops offer it',
};

function describeDriving({ year, vehicle, totalMiles }: AnnualSummaryRequest): string {
  return totalMiles === null
    ? `There aren’t enough odometer readings to say how far your ${vehicle.model} went in ${year}.`
    : `Your ${vehicle.model} covered ${formatCount(totalMiles, 'mile')} in ${year}.`;
}

function describeSpending({ spendCentsByCategory, serviceCount }: AnnualSummaryRequest): string {
  const topEntry = maxBy(Object.entries(spendCentsByCategory), ([, cents]) => cents);
  if (!topEntry) return 'You logged no service costs.';

  const total = formatCents(sum(Object.values(spendCentsByCategory)));
  return `You spent ${total} on ${formatCount(serviceCount, 'service')}, and the largest category was ${topEntry[0]}, at ${formatCents(topEntry[1])}.`;
}

function describeDiagnoses({ diagnosisCountByTheme }: AnnualSummaryRequest): string {
  return Object.values(diagnosisCountByTheme).some((count) => count > 1)
    ? 'The same concern came up more than once, so mention it at your next visit.'
    : 'No concern came up twice, which is a good sign.';
}

export function createSampleSummary(request: AnnualSummaryRequest): AnnualSummaryResponse {
  const advice = ADVICE_BY_POWERTRAIN[request.vehicle.powertrain];
  const paragraphs = [
    `${describeDriving(request)} ${describeSpending(request)} ${describeDiagnoses(request)}`,
    `In ${request.year + 1}, ${advice}. (Sample answer: no AI wrote this.)`,
  ];
  return { narrative: paragraphs.join('\n\n') };
}
