import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SessionLink } from './SessionLink';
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
  const requestDeletion = useSessionDeletion();
  const swipeable = useRef<SwipeableMethods>(null);

  // FlashList reuses a row for another session, which must not inherit an open swipe.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [session.id]);
  useLayoutEffect(() => swipeable.current?.reset(), [session.id]);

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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={renderDeleteAction}
      containerStyle={[styles.container, isFirst && styles.first, isLast && styles.last]}
      childrenContainerStyle={styles.surface}
    >
      <SessionLink
        sessionId={session.id}
        disabled={isSwiped}
        accessibilityActions={[{ name: 'delete', label: t('sessions.delete') }]}
        onAccessibilityAction={handleDelete}
      >
        <SessionRowContent session={session} hasBadge={hasBadge} />
      </SessionLink>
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
