import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, type Tone, toneColors } from '../../theme/colors';
import { toneIcons } from '../../theme/symbols';

interface StatusMessageProps extends PropsWithChildren {
  tone: Tone;
  message: string;
}

export function StatusMessage({ tone, message, children }: StatusMessageProps): ReactElement {
  const ToneIcon = toneIcons[tone];
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <ToneIcon size={20} color={toneColors[tone]} />
      <ThemedText preset="body" role="alert" color={colors.text} style={styles.message}>
        {message}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
