import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { ChipGroup } from '../components/common/ChipGroup';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { ThemedText } from '../components/common/ThemedText';
import { FormField } from '../components/report/FormField';
import { SessionField } from '../components/report/SessionField';
import { TextField } from '../components/report/TextField';
import { type CountingReport, MOVEMENT_STYLES, parseTrueCount, WEAR_POSITIONS } from '../domain/countingReport';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useHistory } from '../hooks/useHistory';
import { useReportMail } from '../hooks/useReportMail';
import type { ScreenProps } from '../navigation/routes';
import { MailIcon } from '../theme/icons';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useHistory();
  const [report, setReport] = useState<CountingReport>({
    movementStyle: 'single',
    wearPosition: 'leftWrist',
    sessionId: route.params.sessionId,
    trueCountText: '',
    notes: '',
  });
  const [isDelivered, setIsDelivered] = useState(false);
  const session = report.sessionId === null ? undefined : sessions?.byId.get(report.sessionId);
  const isTrueCountInvalid = session !== undefined && parseTrueCount(report.trueCountText) === 'invalid';
  const mail = useReportMail({ report, session, onDelivered: () => setIsDelivered(true) });
  const updateReport = (changes: Partial<CountingReport>): void => setReport((current) => ({ ...current, ...changes }));

  useDiscardGuard(!isDelivered && (report.notes + report.trueCountText).trim() !== '');
  // Leaves in an effect, because the guard is lifted only by the render after delivery.
  useEffect(() => {
    if (isDelivered) navigation.goBack();
  }, [isDelivered, navigation]);

  return (
    <ScreenScrollView>
      <ThemedText preset="body">{t('report.intro')}</ThemedText>
      <FormField label={t('report.movementStyle')}>
        <ChipGroup
          options={MOVEMENT_STYLES}
          selectedOption={report.movementStyle}
          getLabel={(option) => t(`report.movementStyles.${option}`)}
          onSelect={(movementStyle) => updateReport({ movementStyle })}
        />
      </FormField>
      <FormField label={t('report.wearPosition')}>
        <ChipGroup
          options={WEAR_POSITIONS}
          selectedOption={report.wearPosition}
          getLabel={(option) => t(`report.wearPositions.${option}`)}
          onSelect={(wearPosition) => updateReport({ wearPosition })}
        />
      </FormField>
      <SessionField selectedSession={session} onSelect={(sessionId) => updateReport({ sessionId })} />
      {session && (
        <TextField
          label={t('report.trueCount')}
          placeholder={t('report.trueCountPlaceholder')}
          keyboardType="number-pad"
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          value={report.trueCountText}
          error={isTrueCountInvalid ? t('report.trueCountError') : undefined}
          onChangeText={(trueCountText) => updateReport({ trueCountText })}
        />
      )}
      <TextField
        label={t('report.notes')}
        placeholder={t('report.notesPlaceholder')}
        multiline
        value={report.notes}
        onChangeText={(notes) => updateReport({ notes })}
      />
      <Button
        label={t('report.send')}
        icon={MailIcon}
        isBusy={mail.isRunning}
        isDisabled={isTrueCountInvalid}
        onPress={mail.start}
      />
    </ScreenScrollView>
  );
}
