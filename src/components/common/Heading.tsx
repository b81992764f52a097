import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';

interface HeadingProps extends PropsWithChildren {
  title: string;
  caption?: string;
  /** A section heading stands between cards; the default stands inside one. */
  level?: 'cardTitle' | 'section';
}

export function Heading({ title, caption, level = 'cardTitle', children }: HeadingProps): ReactElement {
  return (
    <View style={[styles.row, level === 'section' && styles.section]}>
      <ThemedText preset={level} role="heading">
        {title}
      </ThemedText>
      {caption !== undefined && <ThemedText preset="caption">{caption}</ThemedText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  section: { alignItems: 'baseline', paddingTop: 10, paddingHorizontal: 4 },
});
