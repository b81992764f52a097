import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { useHaptics } from '../../hooks/useHaptics';
import { ChevronLeftIcon, ChevronRightIcon } from '../../theme/icons';

interface PeriodStepperProps {
  label: string;
  caption?: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ label, caption, hasPrevious, hasNext, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { playSelectionHaptic } = useHaptics();

  function handleStep(direction: -1 | 1): void {
    playSelectionHaptic();
    onStep(direction);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('common.previous')}
        isDisabled={!hasPrevious}
        onPress={() => handleStep(-1)}
      />
      <View style={styles.labels}>
        <ThemedText preset="button" role="heading" isCentered>
          {label}
        </ThemedText>
        {caption !== undefined && (
          <ThemedText preset="axis" isCentered>
            {caption}
          </ThemedText>
        )}
      </View>
      <IconButton
        icon={ChevronRightIcon}
        label={t('common.next')}
        isDisabled={!hasNext}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -2, marginHorizontal: -8 },
  labels: { flex: 1, gap: 2 },
});
