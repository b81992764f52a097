import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

/** A card of rows, with a divider between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(children, (row, index) => row && <View style={index > 0 && styles.divider}>{row}</View>)}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, borderRadius: radii.rowGroup },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
