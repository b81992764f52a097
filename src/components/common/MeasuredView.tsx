import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface MeasuredViewProps {
  /** Should give the view its height, so that nothing moves once the width is known. */
  style: StyleProp<ViewStyle>;
  children: (width: number) => ReactElement;
}

export function MeasuredView({ style, children }: MeasuredViewProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View testID="measured-view" style={style} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}
