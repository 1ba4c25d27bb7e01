import { UnreadableDataScreen } from '@components/launch/UnreadableDataScreen';

export default UnreadableDataScreen;
