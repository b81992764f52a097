import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../src/components/common/ThemedText';

interface DevSectionProps extends PropsWithChildren {
  title: string;
}

export function DevSection({ title, children }: DevSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <ThemedText preset="overline">{title}</ThemedText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
