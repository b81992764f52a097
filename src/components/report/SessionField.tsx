import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FormField } from './FormField';
import { useLocale } from '../../context/LocaleContext';
import { useOverlays } from '../../context/OverlayContext';
import { getSessionDate, type SessionSummary } from '../../domain/session';
import { useHistory } from '../../hooks/useHistory';
import { modeColors } from '../../theme/colors';
import { modeIcons } from '../../theme/symbols';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import { ThemedText } from '../common/ThemedText';

interface SessionFieldProps {
  selectedSession: SessionSummary | undefined;
  onSelect: (sessionId: string | null) => void;
}

/** An older session is reported from its own screen. */
const RECENT_SESSION_COUNT = 20;

export function SessionField({ selectedSession, onSelect }: SessionFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const { showSheet, closeSheet } = useOverlays();
  const recentSessions = useHistory().sessions?.newestFirst.slice(0, RECENT_SESSION_COUNT) ?? [];
  if (recentSessions.length === 0) return null;

  function getRowProps(session: SessionSummary): ListRowProps {
    return {
      icon: modeIcons[session.mode],
      color: modeColors[session.mode],
      title: t('amounts.jumps', { count: session.jumps }),
      subtitle: `${formatDate(getSessionDate(session), 'yearMonthDay')} · ${formatTime(session.startedAt)}`,
    };
  }

  function selectSession(sessionId: string | null): void {
    closeSheet();
    onSelect(sessionId);
  }

  function openPicker(): void {
    showSheet(
      <>
        <ThemedText preset="section" role="heading">
          {t('report.chooseSession')}
        </ThemedText>
        <ScrollView>
          <RowGroup>
            <RadioRow
              title={t('report.noSession')}
              isSelected={!selectedSession}
              onSelect={() => selectSession(null)}
            />
            {recentSessions.map((session) => (
              <RadioRow
                key={session.id}
                {...getRowProps(session)}
                isSelected={session.id === selectedSession?.id}
                onSelect={() => selectSession(session.id)}
              />
            ))}
          </RowGroup>
        </ScrollView>
      </>,
    );
  }

  return (
    <FormField label={t('report.session')}>
      <RowGroup>
        <ListRow
          {...(selectedSession ? getRowProps(selectedSession) : { title: t('report.chooseSession') })}
          onPress={openPicker}
        />
      </RowGroup>
    </FormField>
  );
}
