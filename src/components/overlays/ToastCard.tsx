import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/AppModelContext';
import type { Toast } from '../../context/OverlayContext';
import { getTintStyle, toneColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CloseButton } from '../common/CloseButton';
import { StatusMessage } from '../common/StatusMessage';

interface ToastCardProps {
  toast: Toast;
  onClose: () => void;
}

export function ToastCard({ toast: { tone, message, onRetry, cause }, onClose }: ToastCardProps): ReactElement {
  const { t } = useTranslation();
  const { backgroundColor, borderColor } = getTintStyle(toneColors[tone]);
  const { logError } = useServices();

  useEffect(() => {
    if (cause !== undefined) logError(cause);
  }, [cause, logError]);

  function handleRetry(): void {
    onRetry?.();
    onClose();
  }

  return (
    <Card style={[styles.card, { borderColor }]}>
      <View style={[styles.statusBar, { backgroundColor: toneColors[tone] }]} />
      <View style={[styles.content, { backgroundColor }]}>
        <StatusMessage tone={tone} message={message}>
          <CloseButton onPress={onClose} />
        </StatusMessage>
        {onRetry && <Button label={t('common.retry')} variant="secondary" onPress={handleRetry} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden', borderRadius: radii.rowGroup },
  statusBar: { height: 3 },
  content: { gap: 12, padding: 14 },
});
