import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../components/common/Button';
import { InfoCard } from '../components/common/InfoCard';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { useServices } from '../context/AppModelContext';
import { useOverlays } from '../context/OverlayContext';
import { colors } from '../theme/colors';
import { CloudOffIcon, HeartIcon, ShareIcon, SmartphoneIcon } from '../theme/icons';

const TOPICS = [
  { name: 'device', icon: SmartphoneIcon, color: colors.accent },
  { name: 'health', icon: HeartIcon, color: colors.heartRate },
  { name: 'sharing', icon: ShareIcon, color: colors.pace },
  { name: 'backups', icon: CloudOffIcon, color: colors.time },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const url = useServices().appInfo.privacyPolicyUrl;
  const { showToast } = useOverlays();

  function openPolicy(): void {
    Linking.openURL(url).catch((cause: unknown) =>
      showToast({ tone: 'error', message: t('privacy.policyFailed', { url }), cause }),
    );
  }

  return (
    <ScreenScrollView>
      {TOPICS.map(({ name, icon, color }) => (
        <InfoCard
          key={name}
          icon={icon}
          color={color}
          title={t(`privacy.${name}.title`)}
          body={t(`privacy.${name}.body`)}
        />
      ))}
      <Button label={t('privacy.policy')} variant="secondary" onPress={openPolicy} />
    </ScreenScrollView>
  );
}
