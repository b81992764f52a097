import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/colors';

interface BrandMarkProps {
  size: number;
}

/** The paths of assets/mark.svg. */
export function BrandMark({ size }: BrandMarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M13.4 33.1 9.85 25.84a15.75 15.75 0 1 1 28.3 0L34.6 33.1" stroke={colors.accent} strokeWidth={2.8} />
      <Path d="M14.4 19.4h4.1l3.2-7.4 4.6 14 3.2-6.6h4.1" stroke={colors.accent} strokeWidth={2.8} />
      <Path d="m13.5 33.3 4.8 9.9M34.5 33.3l-4.8 9.9" stroke={colors.text} strokeWidth={5} />
    </Svg>
  );
}
