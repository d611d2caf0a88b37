import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { SessionView } from '../components/session/SessionView';
import type { RootStackParamList } from '../navigation/routes';

export function SessionScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Session'>) {
  return <SessionView key={route.params.sessionId} {...route.params} />;
}
