import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/common/Button';
import { ThemedText } from '../../src/components/common/ThemedText';
import { useStore } from '../../src/hooks/useStore';
import { colors } from '../../src/theme/colors';
import { systemSheetStore } from '../systemSheet';

export function SystemSheetHost(): ReactElement | null {
  const sheet = useStore(systemSheetStore);
  if (!sheet) return null;

  return (
    <View role="dialog" aria-label={sheet.title} style={styles.backdrop}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          {sheet.imageUri !== undefined && <Image source={{ uri: sheet.imageUri }} style={styles.image} />}
          <View>
            <ThemedText preset="row">{sheet.title}</ThemedText>
            <ThemedText preset="caption">Stand-in for the iOS sheet</ThemedText>
          </View>
        </View>
        {sheet.text !== undefined && (
          <ThemedText preset="body" color={colors.textSecondary}>
            {sheet.text}
          </ThemedText>
        )}
        {sheet.confirmLabel !== undefined && <Button label={sheet.confirmLabel} onPress={() => sheet.close(true)} />}
        <Button label="Close" variant="secondary" onPress={() => sheet.close(false)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  sheet: {
    gap: 12,
    padding: 16,
    paddingBottom: 34,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.track,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  image: { width: 48, height: 60, borderRadius: 6 },
});
