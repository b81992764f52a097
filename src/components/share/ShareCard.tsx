import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLocale } from '../../context/LocaleContext';
import { buildSpeedCurve, type CurvePoint } from '../../domain/curves';
import { getElapsedSeconds } from '../../domain/metrics';
import type { Badge } from '../../domain/records';
import { getSessionDate, type SessionSummary, type SpeedPoint } from '../../domain/session';
import { colors, getTintStyle, shareCardGradient } from '../../theme/colors';
import { TrophyIcon } from '../../theme/icons';
import { AreaLine } from '../charts/AreaLine';
import { BrandMark } from '../common/BrandMark';

export interface ShareCardContent {
  session: SessionSummary;
  speedPoints: readonly SpeedPoint[];
  badge: Badge | undefined;
}

interface ShareCardProps extends ShareCardContent {
  width: number;
}

export const SHARE_CARD_ASPECT_RATIO = 4 / 5;
/** Lengths in this file are for a card of this width, and scale with `width`. */
const DESIGN_WIDTH = 360;
const PADDING = 24;
const CURVE_WIDTH = DESIGN_WIDTH - 2 * PADDING;
const CURVE_HEIGHT = 112;
const CURVE_INSET = 2;

function plotCurve(curve: readonly CurvePoint[]): [number, number][] {
  const values = curve.map((point) => point.plottedValue);
  const getX = scaleLinear([0, values.length - 1], [CURVE_INSET, CURVE_WIDTH - CURVE_INSET]);
  const getY = scaleLinear([0, max(values) ?? 0], [CURVE_HEIGHT - CURVE_INSET, CURVE_INSET]);
  return values.map((value, index) => [getX(index), getY(value)]);
}

/** A picture, so its text ignores Dynamic Type. */
export function ShareCard({ session, speedPoints, badge, width }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useLocale();
  const scale = width / DESIGN_WIDTH;
  const curve = buildSpeedCurve(speedPoints, getElapsedSeconds(session));
  const stats = [
    { label: t('metrics.active'), value: formatDuration(session.activeSeconds), unit: '' },
    { label: t('share.pace'), value: formatNumber(session.avgJpm), unit: t('units.perMinute') },
    { label: t('share.run'), value: formatNumber(session.longestRun), unit: '' },
    ...(session.activeKcal === null
      ? []
      : [{ label: t('share.energy'), value: formatNumber(session.activeKcal), unit: t('units.kcal') }]),
  ];

  function renderText(text: string, fontSize: number, style: TextStyle): ReactElement {
    return (
      <Text allowFontScaling={false} style={[style, { fontSize: fontSize * scale }]}>
        {text}
      </Text>
    );
  }

  return (
    <LinearGradient
      colors={shareCardGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.card, { width, height: width / SHARE_CARD_ASPECT_RATIO, padding: PADDING * scale }]}
    >
      <View style={styles.row}>
        <View style={[styles.row, { gap: 5 * scale }]}>
          <BrandMark size={26 * scale} />
          {renderText('Ropebeat', 16, styles.strong)}
        </View>
        {renderText(
          `${formatDate(getSessionDate(session), 'yearMonthDay')} · ${t(`modes.${session.mode}`)}`,
          12,
          styles.muted,
        )}
      </View>

      <View>
        {renderText(formatNumber(session.jumps), 78, styles.strong)}
        <View style={styles.row}>
          {renderText(t('share.jumps'), 15, styles.heroUnit)}
          {badge && (
            <View
              style={[
                styles.row,
                styles.badge,
                { gap: 5 * scale, height: 28 * scale, paddingHorizontal: 11 * scale, borderRadius: 14 * scale },
              ]}
            >
              <TrophyIcon size={14 * scale} color={colors.record} />
              {renderText(t(`records.kinds.${badge.kind}`), 13, styles.badgeLabel)}
            </View>
          )}
        </View>
      </View>

      {curve.length > 1 && (
        <Svg width={CURVE_WIDTH * scale} height={CURVE_HEIGHT * scale} viewBox={`0 0 ${CURVE_WIDTH} ${CURVE_HEIGHT}`}>
          <AreaLine coordinates={plotCurve(curve)} baselineY={CURVE_HEIGHT} color={colors.accent} />
        </Svg>
      )}

      <View style={styles.row}>
        {stats.map(({ label, value, unit }) => (
          <View key={label} style={{ gap: 2 * scale }}>
            {renderText(label, 11, styles.statLabel)}
            <View style={[styles.statValue, { gap: 2 * scale }]}>
              {renderText(value, 19, styles.strong)}
              {renderText(unit, 11, styles.muted)}
            </View>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  strong: { color: colors.text, fontWeight: '800' },
  muted: { color: colors.textMuted, fontWeight: '500' },
  heroUnit: { color: colors.accent, fontWeight: '700', letterSpacing: 2, textTransform: 'uppercase' },
  badge: { ...getTintStyle(colors.record), borderWidth: 1 },
  badgeLabel: { color: colors.record, fontWeight: '700' },
  statLabel: { color: colors.textMuted, fontWeight: '600', textTransform: 'uppercase' },
  statValue: { flexDirection: 'row', alignItems: 'baseline' },
});
