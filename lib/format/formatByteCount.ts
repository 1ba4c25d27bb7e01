import { formatNumber } from './formatNumber';

/** "12 KB", "4.2 MB" or "2 GB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = kilobytes / 1024;
  if (megabytes < 1000) return `${formatNumber(megabytes, 'compact')} MB`;
  return `${formatNumber(megabytes / 1024, 'compact')} GB`;
}
