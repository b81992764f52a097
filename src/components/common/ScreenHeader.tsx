import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <ThemedText preset="rootTitle" role="heading">
          {title}
        </ThemedText>
        <ThemedText preset="body">{subtitle}</ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
  titles: { flex: 1, gap: 2 },
});
