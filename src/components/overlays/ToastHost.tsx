import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastCard } from './ToastCard';
import { useAppModel } from '../../context/AppModelContext';
import type { Toast } from '../../context/OverlayContext';
import { useStore } from '../../hooks/useStore';

interface ToastHostProps {
  toast: Toast | null;
  onCloseToast: () => void;
}

const TOAST_TIMEOUT_MS = 5000;

/** Shows the app model's notices, and under them the result of the user's last action. */
export function ToastHost({ toast, onCloseToast }: ToastHostProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const appModel = useAppModel();
  const notices = useStore(appModel.notices);

  const onTimeout = useEffectEvent(onCloseToast);
  useEffect(() => {
    if (toast?.tone !== 'success' && toast?.tone !== 'info') return;
    const timer = setTimeout(() => onTimeout(), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + 8 }]}>
      {notices.map(({ kind, retry, cause }) => (
        <ToastCard
          key={kind}
          toast={{
            tone: retry ? 'error' : 'warning',
            message: t(`notices.${kind}`),
            onRetry: retry ?? undefined,
            cause,
          }}
          onClose={() => appModel.dismissNotice(kind)}
        />
      ))}
      {toast && <ToastCard key={toast.message} toast={toast} onClose={onCloseToast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 12, right: 12, gap: 8, pointerEvents: 'box-none' },
});
