import type { ReactElement } from 'react';

import { createRequiredContext } from './createRequiredContext';
import type { Tone } from '../theme/colors';

export interface Toast {
  tone: Tone;
  message: string;
  onRetry?: () => void;
  /** The error behind the message, for the log. */
  cause?: unknown;
}

export interface DialogOptions<Choice extends string> {
  title: string;
  body: string;
  choices: { value: Choice; label: string; variant: 'primary' | 'secondary' | 'destructive' }[];
  dismissLabel: string;
}

export interface Overlays {
  /** A warning or an error stays until it is closed. */
  showToast: (toast: Toast) => void;
  /** Resolves with null when the user dismisses the dialog. */
  showDialog: <Choice extends string>(options: DialogOptions<Choice>) => Promise<Choice | null>;
  showSheet: (content: ReactElement) => void;
  closeSheet: () => void;
}

export const [OverlayContext, useOverlays] = createRequiredContext<Overlays>('OverlayContext');
