import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionRow } from './SessionRow';
import { useLocale } from '../../context/LocaleContext';
import { useTabScrolling } from '../../context/TabPanelContext';
import type { SessionIndex } from '../../domain/history';
import type { SessionSummary } from '../../domain/session';
import { groupSessionsByMonth } from '../../domain/sessionGroups';
import { spacing } from '../../theme/layout';
import { Heading } from '../common/Heading';

interface SessionListProps {
  sessions: readonly SessionSummary[];
  badgesById: SessionIndex['badgesById'];
  header: ReactElement;
  emptyState: ReactNode;
}

type ListItem =
  | { type: 'month'; monthStart: string; jumps: number }
  | { type: 'session'; session: SessionSummary; isFirst: boolean; isLast: boolean };

function buildListItems(newestFirst: readonly SessionSummary[]): ListItem[] {
  const items: ListItem[] = [];
  for (const { monthStart, jumps, sessions } of groupSessionsByMonth(newestFirst)) {
    items.push({ type: 'month', monthStart, jumps });
    sessions.forEach((session, index) => {
      items.push({ type: 'session', session, isFirst: index === 0, isLast: index === sessions.length - 1 });
    });
  }
  return items;
}

export function SessionList({ sessions, badgesById, header, emptyState }: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const items = useMemo(() => buildListItems(sessions), [sessions]);
  const list = useRef<FlashListRef<ListItem>>(null);
  const { scrollsToTop } = useTabScrolling(() => list.current?.scrollToTop({ animated: true }));

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'session') return <SessionRow {...item} hasBadge={badgesById.has(item.session.id)} />;
    return (
      <View style={styles.month}>
        <Heading
          level="section"
          title={formatDate(item.monthStart, 'yearMonth')}
          caption={t('amounts.jumps', { count: item.jumps })}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      scrollsToTop={scrollsToTop}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      keyExtractor={(item) => (item.type === 'month' ? item.monthStart : item.session.id)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.betweenCards },
  month: { paddingVertical: 9 },
  emptyState: { paddingTop: spacing.betweenCards },
});
