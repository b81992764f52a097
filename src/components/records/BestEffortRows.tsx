import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEffortWindow } from './effortWindow';
import { useLocale } from '../../context/LocaleContext';
import { EFFORT_WINDOWS_SECONDS, findBestEffort } from '../../domain/milestones';
import { getSessionDate, type SessionSummary } from '../../domain/session';
import { colors } from '../../theme/colors';
import { TimerIcon } from '../../theme/icons';
import { ListRow } from '../common/ListRow';
import { Measurement } from '../common/Measurement';
import { RowGroup } from '../common/RowGroup';
import { SessionLink } from '../sessions/SessionLink';

interface BestEffortRowsProps {
  newestFirst: readonly SessionSummary[];
}

export function BestEffortRows({ newestFirst }: BestEffortRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useLocale();
  return (
    <RowGroup>
      {EFFORT_WINDOWS_SECONDS.map((windowSeconds) => {
        const effort = findBestEffort(newestFirst, windowSeconds);
        return (
          <SessionLink key={windowSeconds} sessionId={effort?.session.id}>
            <ListRow
              icon={TimerIcon}
              color={colors.pace}
              title={formatEffortWindow(windowSeconds, t)}
              subtitle={effort ? formatDate(getSessionDate(effort.session), 'yearMonthDay') : t('records.notSet')}
            >
              <Measurement preset="metric" value={formatNumber(effort?.jumpCount ?? null)} unit={t('units.jumps')} />
            </ListRow>
          </SessionLink>
        );
      })}
    </RowGroup>
  );
}
