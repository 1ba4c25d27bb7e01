import { UnreadableDataActions } from '@components/launch/UnreadableDataActions';
import { UnreadableValueList } from '@components/launch/UnreadableValueList';
import { AppText } from '@components/ui/AppText';
import { EmptyState } from '@components/ui/EmptyState';
import { goBack } from '@components/ui/screen/goBack';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { useData } from '@hooks/useData';

export default function UnreadableDataRoute() {
  const names = useData((state) => state.unreadableNames);
  if (names.length === 0) {
    return (
      <StackScreen title="Saved data">
        <EmptyState
          icon="check"
          tone="success"
          title="Everything opens"
          message="All the data on this phone is in order."
          action={{ label: 'Done', onPress: goBack }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Saved data">
      <AppText tone="supporting">
        These parts couldn&apos;t be opened, so lists, totals and reports leave them out. They are
        kept exactly as they are, and everything else works as usual.
      </AppText>
      <UnreadableValueList names={names} />
      <UnreadableDataActions />
    </StackScreen>
  );
}
