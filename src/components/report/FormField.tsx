import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusMessage } from '../common/StatusMessage';
import { ThemedText } from '../common/ThemedText';

export interface FormFieldProps extends PropsWithChildren {
  label: string;
  error?: string;
}

export function FormField({ label, error, children }: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <ThemedText preset="cardTitle">{label}</ThemedText>
      {children}
      {error !== undefined && <StatusMessage tone="error" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingTop: 4 },
});
