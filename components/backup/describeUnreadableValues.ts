import { formatCount } from '@lib/format/formatNumber';

export function describeUnreadableValues(count: number): string {
  const subject = formatCount(count, 'part');
  return `${subject} of your data couldn't be read, so this file is incomplete.`;
}
