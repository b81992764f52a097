import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SessionList } from './SessionList';
import type { SessionIndex } from '../../domain/history';
import { SESSION_MODES, type SessionMode } from '../../domain/session';
import { modeColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { modeIcons } from '../../theme/symbols';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyStateCard } from '../common/EmptyStateCard';

interface SessionBrowserProps {
  sessionIndex: SessionIndex;
  header: ReactElement;
}

const MODE_FILTERS = ['all', ...SESSION_MODES] as const;

/** The session list under its mode filter. */
export function SessionBrowser({
  sessionIndex: { newestFirst, badgesById },
  header,
}: SessionBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<SessionMode | 'all'>('all');
  const sessions = useMemo(
    () => (filter === 'all' ? newestFirst : newestFirst.filter((session) => session.mode === filter)),
    [newestFirst, filter],
  );

  const headerWithFilter = (
    <>
      {header}
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        style={styles.filters}
        contentContainerStyle={styles.filtersContent}
      >
        <ChipGroup
          options={MODE_FILTERS}
          selectedOption={filter}
          getLabel={(option) => t(`sessions.filters.${option}`)}
          onSelect={setFilter}
        />
      </ScrollView>
    </>
  );
  const emptyState = filter !== 'all' && (
    <EmptyStateCard
      icon={modeIcons[filter]}
      color={modeColors[filter]}
      title={t('sessions.emptyModeTitle', { mode: t(`modes.${filter}`) })}
      body={t('sessions.emptyModeBody', { mode: t(`modes.${filter}`) })}
    >
      <Button label={t('sessions.showAll')} variant="secondary" onPress={() => setFilter('all')} />
    </EmptyStateCard>
  );

  return <SessionList sessions={sessions} badgesById={badgesById} header={headerWithFilter} emptyState={emptyState} />;
}

const styles = StyleSheet.create({
  filters: { marginTop: 8, marginHorizontal: -spacing.gutter },
  filtersContent: { paddingHorizontal: spacing.gutter },
});
