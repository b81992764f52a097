import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Backdrop } from './Backdrop';
import type { DialogOptions } from '../../context/OverlayContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

interface DialogProps<Choice extends string> extends DialogOptions<Choice> {
  onClose: (choice: Choice | null) => void;
}

export function Dialog<Choice extends string>({
  title,
  body,
  choices,
  dismissLabel,
  onClose,
}: DialogProps<Choice>): ReactElement {
  useAnnouncement(title);
  return (
    <Backdrop onDismiss={() => onClose(null)} style={styles.backdrop}>
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <ThemedText preset="section" role="heading" isCentered>
            {title}
          </ThemedText>
          <ThemedText preset="body" isCentered selectable>
            {body}
          </ThemedText>
        </ScrollView>
        {choices.map(({ value, label, variant }) => (
          <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
        <Button label={dismissLabel} variant="secondary" onPress={() => onClose(null)} />
      </Card>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 60 },
  card: { flexShrink: 1, gap: 8, padding: spacing.hero, borderColor: colors.inputBorder },
  texts: { gap: 8, paddingBottom: 10 },
});
