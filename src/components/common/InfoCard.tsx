import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { colors } from '../../theme/colors';
import { type Icon, XIcon } from '../../theme/icons';

export interface InfoCardProps extends PropsWithChildren {
  icon: Icon;
  color: string;
  title: string;
  body: string;
  onDismiss?: () => void;
}

export function InfoCard({ icon, color, title, body, onDismiss, children }: InfoCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} />
        <ThemedText preset="button" role="heading" style={styles.title}>
          {title}
        </ThemedText>
        {onDismiss && (
          <IconButton
            icon={XIcon}
            label={`${t('common.dismiss')}: ${title}`}
            color={colors.textMuted}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
      <ThemedText preset="body">{body}</ThemedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  dismissButton: { margin: -10 },
});
