import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SessionRowContent, type SessionRowContentProps } from './SessionRowContent';
import { useSessionDeletion } from '../../hooks/useSessionDeletion';
import { colors } from '../../theme/colors';
import { TrashIcon } from '../../theme/icons';
import { radii } from '../../theme/layout';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export interface SessionRowProps extends SessionRowContentProps {
  isFirst: boolean;
  isLast: boolean;
}

/** Memoised, because the list re-renders whenever its tab is shown or hidden. */
export const SessionRow = memo(function SessionRow({
  session,
  hasBadge,
  isFirst,
  isLast,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useSessionDeletion();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // FlashList reuses a row for another session, which must not inherit an open swipe.
  useLayoutEffect(() => {
    swipeable.current?.reset();
    isSwiped.current = false;
  }, [session.id]);

  function handlePress(): void {
    if (!isSwiped.current) navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  function handleDelete(): void {
    swipeable.current?.close();
    void requestDeletion(session);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <Touchable aria-hidden testID={`delete-${session.id}`} onPress={handleDelete} style={styles.deleteAction}>
        <TrashIcon size={20} color={colors.onAccent} />
        <ThemedText preset="label" color={colors.onAccent} isSingleLine>
          {t('sessions.delete')}
        </ThemedText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={renderDeleteAction}
      containerStyle={[styles.container, isFirst && styles.first, isLast && styles.last]}
      childrenContainerStyle={styles.surface}
    >
      <Touchable
        onPress={handlePress}
        accessibilityActions={[{ name: 'delete', label: t('sessions.delete') }]}
        onAccessibilityAction={handleDelete}
      >
        <SessionRowContent session={session} hasBadge={hasBadge} />
      </Touchable>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.border },
  first: { borderTopLeftRadius: radii.rowGroup, borderTopRightRadius: radii.rowGroup },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.rowGroup, borderBottomRightRadius: radii.rowGroup },
  surface: { backgroundColor: colors.card },
  deleteAction: { width: 84, alignItems: 'center', justifyContent: 'center', gap: 2, backgroundColor: colors.error },
});
