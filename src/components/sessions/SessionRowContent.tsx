import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { countDaysBetween } from '../../domain/calendar';
import { getSessionDate, type SessionSummary } from '../../domain/session';
import { colors, modeColors } from '../../theme/colors';
import { ChevronRightIcon, TrophyIcon } from '../../theme/icons';
import { modeIcons } from '../../theme/symbols';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';

export interface SessionRowContentProps {
  session: SessionSummary;
  hasBadge: boolean;
}

export function SessionRowContent({ session, hasBadge }: SessionRowContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, formatTime } = useLocale();
  const date = getSessionDate(session);
  const relativeDayLabels = [t('common.today'), t('common.yesterday')];
  const dayLabel = relativeDayLabels[countDaysBetween(date, useToday())] ?? formatDate(date, 'weekdayMonthDay');

  return (
    <View style={styles.row}>
      <IconTile icon={modeIcons[session.mode]} color={modeColors[session.mode]} size={40} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            <ThemedText preset="row">{t(`modes.${session.mode}`)}</ThemedText>
            {hasBadge && (
              <View accessible role="img" aria-label={t('sessions.setRecord')}>
                <TrophyIcon size={14} color={colors.record} />
              </View>
            )}
          </View>
          <ThemedText preset="value" aria-label={t('amounts.jumps', { count: session.jumps })}>
            {formatNumber(session.jumps)}
          </ThemedText>
        </View>
        <View style={styles.line}>
          <ThemedText preset="caption">
            {dayLabel} · {formatTime(session.startedAt)}
          </ThemedText>
          <ThemedText preset="caption">{formatDuration(session.activeSeconds)}</ThemedText>
        </View>
      </View>
      <ChevronRightIcon size={16} color={colors.iconMuted} style={styles.chevron} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 11, paddingLeft: 13, paddingRight: 8, paddingVertical: 13 },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  chevron: { marginLeft: -5 },
});
