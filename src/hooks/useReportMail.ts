import { setStringAsync } from 'expo-clipboard';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type Task, useTask } from './useTask';
import { useServices } from '../context/AppModelContext';
import { useOverlays } from '../context/OverlayContext';
import { type CountingReport, parseTrueCount } from '../domain/countingReport';
import type { SessionSummary } from '../domain/session';

interface ReportMailOptions {
  report: CountingReport;
  session: SessionSummary | undefined;
  /** Called once the report is sent, saved as a draft or copied. */
  onDelivered: () => void;
}

function listReportLines({ report, session }: ReportMailOptions, t: TFunction): string[] {
  const fields = [
    [t('report.movementStyle'), t(`report.movementStyles.${report.movementStyle}`)],
    [t('report.wearPosition'), t(`report.wearPositions.${report.wearPosition}`)],
    [t('detail.title'), session && `${session.startedAt}, ${t(`modes.${session.mode}`)}`],
    [t('metrics.avgPace'), session && t('amounts.pace', { value: session.avgJpm })],
    [t('report.counted'), session?.jumps],
    [t('report.trueCount'), session && parseTrueCount(report.trueCountText)],
    [t('report.notes'), report.notes.trim()],
  ];
  return fields.filter(([, value]) => (value ?? '') !== '').map(([label, value]) => `${label}: ${value}`);
}

/** Opens the mail composer with the report, or copies the report when Mail is not set up. */
export function useReportMail(options: ReportMailOptions): Task {
  const { t } = useTranslation();
  const { appInfo, mailComposer } = useServices();
  const { showDialog, showToast } = useOverlays();

  async function composeMail(body: string): Promise<void> {
    const status = await mailComposer.composeMail({
      recipient: appInfo.supportAddress,
      subject: t('report.subject'),
      body,
    });
    if (status === 'cancelled') return;
    showToast({ tone: 'success', message: t(`report.${status}`) });
    options.onDelivered();
  }

  async function copyReport(body: string): Promise<void> {
    await setStringAsync(body);
    await showDialog({
      title: t('report.copiedTitle'),
      body: t('report.copiedBody', { address: appInfo.supportAddress }),
      choices: [],
      dismissLabel: t('common.done'),
    });
    options.onDelivered();
  }

  return useTask(async () => {
    const body = [...listReportLines(options, t), '', `Ropebeat ${appInfo.version}`].join('\n');
    try {
      const canSendMail = await mailComposer.isAvailable();
      await (canSendMail ? composeMail(body) : copyReport(body));
    } catch (cause) {
      showToast({ tone: 'error', message: t('report.failed'), cause });
    }
  });
}
