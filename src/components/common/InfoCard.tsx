import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { CloseButton } from './CloseButton';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import type { Icon } from '../../theme/icons';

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
        {onDismiss && <CloseButton label={`${t('common.dismiss')}: ${title}`} onPress={onDismiss} />}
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
});
