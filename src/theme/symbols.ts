import type { Tone } from './colors';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
  HourglassIcon,
  type Icon,
  InfinityIcon,
  LinkIcon,
  RepeatIcon,
  TargetIcon,
  TimerIcon,
  TrophyIcon,
  ZapIcon,
} from './icons';
import type { RecordKind } from '../domain/records';
import type { SessionMode } from '../domain/session';

export const modeIcons: Record<SessionMode, Icon> = {
  free: InfinityIcon,
  timed: TimerIcon,
  target: TargetIcon,
  interval: RepeatIcon,
};

export const recordIcons: Record<RecordKind, Icon> = {
  mostJumps: TrophyIcon,
  longestRun: LinkIcon,
  fastestAvgJpm: ZapIcon,
  longestActive: HourglassIcon,
};

export const toneIcons: Record<Tone, Icon> = {
  success: CircleCheckIcon,
  info: InfoIcon,
  warning: TriangleAlertIcon,
  error: CircleAlertIcon,
};
