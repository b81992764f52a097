export interface DailyStat {
  /** yyyy-MM-dd */
  date: string;
  jumps: number;
  sessions: number;
  activeSeconds: number;
  /** Null when no session of the day measured energy. */
  activeKcal: number | null;
}
