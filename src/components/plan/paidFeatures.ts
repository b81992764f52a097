import { colors } from '../../theme/colors';
import { ChartNoAxesColumnIcon, type Icon, ImageIcon, RepeatIcon } from '../../theme/icons';

export const PAID_FEATURES = ['interval', 'trends', 'share'] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

export const PAID_FEATURE_SYMBOLS: Record<PaidFeature, { icon: Icon; color: string }> = {
  interval: { icon: RepeatIcon, color: colors.run },
  trends: { icon: ChartNoAxesColumnIcon, color: colors.accent },
  share: { icon: ImageIcon, color: colors.pace },
};
