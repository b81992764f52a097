import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordBadge } from './RecordBadge';
import { useLocale } from '../../context/LocaleContext';
import type { PersonalRecord, RecordKind } from '../../domain/records';
import { getSessionDate } from '../../domain/session';
import { applyOpacity, recordColors } from '../../theme/colors';
import { Card } from '../common/Card';
import { Measurement } from '../common/Measurement';
import { ThemedText } from '../common/ThemedText';
import { SessionLink } from '../sessions/SessionLink';

interface RecordTileProps {
  kind: RecordKind;
  records: readonly PersonalRecord[];
}

export function RecordTile({ kind, records }: RecordTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRecordValue } = useLocale();
  const record = records.find((candidate) => candidate.kind === kind);
  const color = recordColors[kind];

  return (
    <SessionLink sessionId={record?.sessionId} style={styles.link}>
      <Card style={styles.tile}>
        {record && (
          <LinearGradient
            colors={[applyOpacity(color, 0.12), applyOpacity(color, 0)]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <RecordBadge kind={kind} size={62} isEarned={record !== undefined} />
        <Measurement
          preset="stat"
          value={formatRecordValue(kind, record?.value ?? null)}
          unit={record && kind === 'fastestAvgJpm' ? t('units.perMinute') : undefined}
        />
        <ThemedText preset="label" isCentered>
          {t(`records.kinds.${kind}`)}
        </ThemedText>
        <ThemedText preset="caption" isCentered>
          {record ? formatDate(getSessionDate({ startedAt: record.achievedAt }), 'yearMonthDay') : t('records.notSet')}
        </ThemedText>
      </Card>
    </SessionLink>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, overflow: 'hidden', paddingHorizontal: 8 },
});
