import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHARE_CARD_ASPECT_RATIO, ShareCard, type ShareCardContent } from './ShareCard';
import { useServices } from '../../context/AppModelContext';
import { useOverlays } from '../../context/OverlayContext';
import { useTask } from '../../hooks/useTask';
import { colors } from '../../theme/colors';
import { ShareIcon } from '../../theme/icons';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MeasuredView } from '../common/MeasuredView';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenScrollView } from '../common/ScreenScrollView';

const IMAGE_WIDTH_PIXELS = 1080;
/** The captured copy has this width in points, so that it has every pixel of the image even on a 2× screen. */
const CAPTURE_WIDTH = IMAGE_WIDTH_PIXELS / 2;
/** Lets the screen finish sliding in before the share sheet covers it. */
const AUTO_SHARE_DELAY_MS = 550;

export function SharePreview(content: ShareCardContent): ReactElement {
  const { t } = useTranslation();
  const { imageSharer } = useServices();
  const { showToast } = useOverlays();
  const captureView = useRef<View>(null);

  const sharing = useTask(async ({ restart }) => {
    if (!captureView.current) return;
    await imageSharer
      .shareView(captureView.current, {
        width: IMAGE_WIDTH_PIXELS,
        height: IMAGE_WIDTH_PIXELS / SHARE_CARD_ASPECT_RATIO,
      })
      .catch((cause: unknown) => showToast({ tone: 'error', message: t('share.failed'), onRetry: restart, cause }));
  });

  const onRendered = useEffectEvent(sharing.start);
  useEffect(() => {
    const timer = setTimeout(() => onRendered(), AUTO_SHARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <View aria-hidden style={styles.offscreen}>
        <View ref={captureView} collapsable={false} style={styles.capture}>
          <ShareCard {...content} width={CAPTURE_WIDTH} />
        </View>
      </View>
      <ScreenScrollView hasBottomBar>
        <Card accessible testID="share-card" style={styles.preview}>
          <MeasuredView style={styles.card}>{(width) => <ShareCard {...content} width={width} />}</MeasuredView>
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('share.action')} icon={ShareIcon} isBusy={sharing.isRunning} onPress={sharing.start} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', left: -2 * CAPTURE_WIDTH },
  capture: { backgroundColor: colors.screen },
  preview: { marginVertical: 'auto', padding: 0, overflow: 'hidden', borderRadius: 24 },
  card: { aspectRatio: SHARE_CARD_ASPECT_RATIO },
});
