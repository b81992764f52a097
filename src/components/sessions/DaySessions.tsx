import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionRow } from './SessionRow';
import type { SessionIndex } from '../../domain/history';
import { selectSessions } from '../../domain/sessionGroups';
import { CalendarXIcon } from '../../theme/icons';
import { EmptyStateCard } from '../common/EmptyStateCard';
import { Heading } from '../common/Heading';

interface DaySessionsProps {
  sessionIndex: SessionIndex;
  date: string;
}

export function DaySessions({ sessionIndex, date }: DaySessionsProps): ReactElement {
  const { t } = useTranslation();
  const sessions = selectSessions(sessionIndex.newestFirst, { startDate: date, endDate: date });
  if (sessions.length === 0) {
    return (
      <EmptyStateCard icon={CalendarXIcon} title={t('sessions.emptyDayTitle')} body={t('sessions.emptyDayBody')} />
    );
  }

  return (
    <>
      <Heading level="section" title={t('amounts.sessions', { count: sessions.length })} />
      <View>
        {sessions.map((session, index) => (
          <SessionRow
            key={session.id}
            session={session}
            hasBadge={sessionIndex.badgesById.has(session.id)}
            isFirst={index === 0}
            isLast={index === sessions.length - 1}
          />
        ))}
      </View>
    </>
  );
}
