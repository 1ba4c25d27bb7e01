import { type Href, router } from 'expo-router';

import { ListRow, type ListRowProps } from '@components/ui/ListRow';

interface LinkRowProps extends Omit<ListRowProps, 'onPress'> {
  href: Href;
}

export function LinkRow({ href, ...rowProps }: LinkRowProps) {
  return <ListRow {...rowProps} onPress={() => router.push(href)} />;
}
