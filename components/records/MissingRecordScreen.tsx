import { EmptyState } from '@components/ui/EmptyState';
import { goBack } from '@components/ui/screen/goBack';
import { StackScreen } from '@components/ui/screen/StackScreen';

export function MissingRecordScreen() {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="file-question-outline"
        title="This is no longer here"
        message="It may have been deleted."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </StackScreen>
  );
}
