import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppModel } from '../../context/AppModelContext';
import { useHaptics } from '../../hooks/useHaptics';
import { usePreferences } from '../../hooks/usePreferences';
import { colors } from '../../theme/colors';
import { MinusIcon, PlusIcon } from '../../theme/icons';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { IconButton } from '../common/IconButton';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { ThemedText } from '../common/ThemedText';

interface SliderRowProps extends ListRowProps {
  preference: 'announceEvery' | 'dailyGoal';
  range: { minimum: number; maximum: number; step: number };
}

/**
 * The value is stored when the drag ends. The buttons reach the steps that are too close for a thumb, and replace the
 * slider for VoiceOver, whose adjustments end no drag.
 */
export function SliderRow({ preference, range, ...rowProps }: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const appModel = useAppModel();
  const { playSelectionHaptic } = useHaptics();
  const storedValue = usePreferences()[preference];
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueLabel = t('amounts.jumps', { count: draggedValue ?? storedValue });
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALES.numeral;
  const name = rowProps.title;

  function storeValue(value: number): void {
    playSelectionHaptic();
    setDraggedValue(null);
    void appModel.updatePreferences({ [preference]: value });
  }

  return (
    <>
      <ListRow {...rowProps} subtitle={hasLargeText ? valueLabel : undefined}>
        {!hasLargeText && (
          <ThemedText preset="cardTitle" color={colors.accent}>
            {valueLabel}
          </ThemedText>
        )}
      </ListRow>
      <View style={styles.controls}>
        <IconButton
          icon={MinusIcon}
          label={t('common.decrease', { name })}
          color={colors.textMuted}
          isDisabled={storedValue <= range.minimum}
          onPress={() => storeValue(storedValue - range.step)}
        />
        <View aria-hidden style={styles.track}>
          <Slider
            testID={`${preference}-slider`}
            value={storedValue}
            minimumValue={range.minimum}
            maximumValue={range.maximum}
            step={range.step}
            onValueChange={setDraggedValue}
            onSlidingComplete={storeValue}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.text}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon={PlusIcon}
          label={t('common.increase', { name })}
          color={colors.textMuted}
          isDisabled={storedValue >= range.maximum}
          onPress={() => storeValue(storedValue + range.step)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginTop: -10, paddingHorizontal: 9, paddingBottom: 4 },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
