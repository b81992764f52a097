import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { colors } from '../../theme/colors';
import { ChevronRightIcon, type Icon } from '../../theme/icons';

export interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: Icon;
  color?: string;
  onPress?: () => void;
}

/** `children` stand at the trailing edge. A row with `onPress` also has a chevron. */
export function ListRow({
  title,
  subtitle,
  icon,
  color = colors.accent,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} color={color} />}
      <View style={styles.titles}>
        <ThemedText preset="row">{title}</ThemedText>
        {subtitle !== undefined && <ThemedText preset="caption">{subtitle}</ThemedText>}
      </View>
      {children}
      {onPress && <ChevronRightIcon size={18} color={colors.iconMuted} style={styles.chevron} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  titles: { flex: 1, gap: 2 },
  chevron: { marginLeft: -6 },
});
