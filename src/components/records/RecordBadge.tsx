import type { ReactElement } from 'react';

import type { RecordKind } from '../../domain/records';
import { recordColors } from '../../theme/colors';
import { recordIcons } from '../../theme/symbols';
import { HexBadge } from '../common/HexBadge';

interface RecordBadgeProps {
  kind: RecordKind;
  size: number;
  isEarned?: boolean;
}

export function RecordBadge({ kind, size, isEarned }: RecordBadgeProps): ReactElement {
  return <HexBadge icon={recordIcons[kind]} color={recordColors[kind]} size={size} isEarned={isEarned} />;
}
