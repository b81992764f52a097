import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { getSessionDate, type SessionSummary } from '../../domain/session';
import { colors, modeColors } from '../../theme/colors';
import { modeIcons } from '../../theme/symbols';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';

interface SessionHeaderProps {
  session: SessionSummary;
}

export function SessionHeader({ session }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  return (
    <View style={styles.header}>
      <IconTile icon={modeIcons[session.mode]} color={modeColors[session.mode]} size={48} />
      <View style={styles.titles}>
        <ThemedText preset="section" role="heading">
          {t(`modes.${session.mode}`)}
        </ThemedText>
        <ThemedText preset="body">
          <ThemedText preset="body" color={colors.accent}>
            {formatDate(getSessionDate(session), 'weekdayYearMonthDay')}
          </ThemedText>
          {` · ${formatTime(session.startedAt)}`}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 1 },
});
