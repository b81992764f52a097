import type { TFunction } from 'i18next';

export function formatEffortWindow(windowSeconds: number, t: TFunction): string {
  return windowSeconds < 60
    ? t('amounts.seconds', { value: windowSeconds })
    : t('amounts.minutes', { value: windowSeconds / 60 });
}
