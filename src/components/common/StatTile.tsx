import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Measurement } from './Measurement';
import { ThemedText } from './ThemedText';
import type { Icon } from '../../theme/icons';
import { radii } from '../../theme/layout';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  caption: string;
  icon: Icon;
  color: string;
}

/** The longest value that fits half of a 320 pt screen at the `stat` size. */
const MAX_STAT_LENGTH = '999,999'.length;

export function StatTile({ label, value, unit, caption, icon: TileIcon, color }: StatTileProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${[value, unit].join(' ').trim()}, ${caption}`} style={styles.tile}>
      <View style={styles.header}>
        <ThemedText preset="overline" style={styles.label}>
          {label}
        </ThemedText>
        <TileIcon size={17} color={color} />
      </View>
      <Measurement preset={value.length > MAX_STAT_LENGTH ? 'metric' : 'stat'} value={value} unit={unit} />
      <ThemedText preset="caption">{caption}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 3, padding: 12, borderRadius: radii.rowGroup },
  header: { flexGrow: 1, flexDirection: 'row', gap: 4 },
  label: { flex: 1, paddingTop: 2 },
});
