import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../components/common/Heading';
import { HistoryPlaceholder } from '../components/common/HistoryPlaceholder';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { TileRow } from '../components/common/TileRow';
import { FirstSessionCard } from '../components/dashboard/FirstSessionCard';
import { BestEffortRows } from '../components/records/BestEffortRows';
import { MilestoneSections } from '../components/records/MilestoneSections';
import { RecordTile } from '../components/records/RecordTile';
import { useHistory } from '../hooks/useHistory';
import { colors } from '../theme/colors';
import { TrophyIcon } from '../theme/icons';
import { spacing } from '../theme/layout';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { overview, sessions } = useHistory();

  return (
    <ScreenScrollView hasBottomBar>
      <ScreenHeader title={t('tabs.records')} subtitle={t('records.subtitle')} />
      {overview && sessions ? (
        <>
          {sessions.newestFirst.length === 0 && (
            <FirstSessionCard
              icon={TrophyIcon}
              color={colors.record}
              title={t('records.emptyTitle')}
              body={t('records.emptyBody')}
            />
          )}
          <View style={styles.tiles}>
            <TileRow>
              <RecordTile kind="mostJumps" records={overview.records} />
              <RecordTile kind="longestRun" records={overview.records} />
            </TileRow>
            <TileRow>
              <RecordTile kind="fastestAvgJpm" records={overview.records} />
              <RecordTile kind="longestActive" records={overview.records} />
            </TileRow>
          </View>
          <Heading level="section" title={t('records.bestEfforts')} />
          <BestEffortRows newestFirst={sessions.newestFirst} />
          <MilestoneSections overview={overview} />
        </>
      ) : (
        <HistoryPlaceholder />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.betweenTiles },
});
