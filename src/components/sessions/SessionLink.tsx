import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from '../common/Touchable';

interface SessionLinkProps extends TouchableProps {
  /** Undefined disables the link, as for a record that is not set yet. */
  sessionId: string | undefined;
}

export function SessionLink({ sessionId, ...touchableProps }: SessionLinkProps): ReactElement {
  const navigation = useNavigation();
  if (sessionId === undefined) return <Touchable disabled {...touchableProps} />;
  return <Touchable onPress={() => navigation.navigate('SessionDetail', { sessionId })} {...touchableProps} />;
}
