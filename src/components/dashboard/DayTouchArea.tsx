import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import type { DayTotal } from '../../domain/dayTotals';
import { useHaptics } from '../../hooks/useHaptics';
import type { TapPoint } from '../charts/chartGeometry';
import { ChartTouchArea } from '../charts/ChartTouchArea';

interface DayTouchAreaProps extends PropsWithChildren {
  label: string;
  days: readonly DayTotal[];
  findDay: (tap: TapPoint) => DayTotal | undefined;
}

/** Opens the sessions of the day that is tapped in a chart. */
export function DayTouchArea({ label, days, findDay, children }: DayTouchAreaProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const { playSelectionHaptic } = useHaptics();

  function openDay(day: DayTotal | undefined): void {
    if (!day) return;
    playSelectionHaptic();
    navigation.navigate('Day', { date: day.date });
  }

  function describeDay({ date, jumps }: DayTotal): string {
    return `${formatDate(date, 'weekdayMonthDayLong')}: ${t('amounts.jumps', { count: jumps })}`;
  }

  return (
    <ChartTouchArea
      label={label}
      items={days}
      describeItem={describeDay}
      onTap={(tap) => openDay(findDay(tap))}
      onOpenDay={openDay}
    >
      {children}
    </ChartTouchArea>
  );
}
