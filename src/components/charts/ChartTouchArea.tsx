import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TapPoint } from './chartGeometry';

interface ChartTouchAreaProps<Item> extends PropsWithChildren {
  label: string;
  items: readonly Item[];
  describeItem: (item: Item) => string;
  onTap: (tap: TapPoint) => void;
  /** For a chart whose items are days that can be opened. */
  onOpenDay?: (item: Item) => void;
}

const MAX_TAP_TRAVEL = 10;

/** Takes a chart's taps, and lets VoiceOver step through its items from the last one. */
export function ChartTouchArea<Item>({
  label,
  items,
  describeItem,
  onTap,
  onOpenDay,
  children,
}: ChartTouchAreaProps<Item>): ReactElement {
  const { t } = useTranslation();
  const lastIndex = items.length - 1;
  const [spokenIndex, setSpokenIndex] = useState(lastIndex);
  const spokenItem = items[spokenIndex] ?? items[lastIndex];
  const tapGesture = Gesture.Tap().maxDistance(MAX_TAP_TRAVEL).runOnJS(true).withTestId(label).onStart(onTap);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') setSpokenIndex(Math.min(spokenIndex + 1, lastIndex));
    if (actionName === 'decrement') setSpokenIndex(Math.max(spokenIndex - 1, 0));
  }

  // The Pressable keeps the touch from the screen behind it, where a press would hide the value.
  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={spokenItem && describeItem(spokenItem)}
      accessibilityHint={onOpenDay && t('dashboard.openDayHint')}
      onAccessibilityTap={() => spokenItem && onOpenDay?.(spokenItem)}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </Pressable>
  );
}
