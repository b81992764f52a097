import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/AppModelContext';
import { colors } from '../../theme/colors';
import { CircleQuestionMarkIcon, MessageSquareWarningIcon, ShieldCheckIcon } from '../../theme/icons';
import { BrandMark } from '../common/BrandMark';
import { Heading } from '../common/Heading';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ThemedText } from '../common/ThemedText';

export function HelpSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useServices().appInfo;
  return (
    <>
      <Heading level="section" title={t('settings.help')} />
      <RowGroup>
        <ListRow
          icon={CircleQuestionMarkIcon}
          color={colors.pace}
          title={t('counting.title')}
          onPress={() => navigation.navigate('Counting')}
        />
        <ListRow
          icon={MessageSquareWarningIcon}
          color={colors.warning}
          title={t('report.title')}
          onPress={() => navigation.navigate('Report', { sessionId: null })}
        />
        <ListRow icon={ShieldCheckIcon} title={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </RowGroup>
      <View style={styles.version}>
        <BrandMark size={32} />
        <ThemedText preset="caption">Ropebeat · {t('settings.version', { version })}</ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: 6, paddingTop: 10 },
});
