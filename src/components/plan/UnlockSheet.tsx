import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAID_FEATURE_SYMBOLS, PAID_FEATURES } from './paidFeatures';
import { PurchaseControls } from './PurchaseControls';
import { BrandMark } from '../common/BrandMark';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ThemedText } from '../common/ThemedText';

/** Only the feature list scrolls, so the price and the button are always in view. */
export function UnlockSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <BrandMark size={36} />
        <ThemedText preset="section" role="heading" style={styles.title}>
          {t('plan.sheetTitle')}
        </ThemedText>
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ThemedText preset="body">{t('plan.sheetBody')}</ThemedText>
        <RowGroup>
          {PAID_FEATURES.map((feature) => (
            <ListRow
              key={feature}
              {...PAID_FEATURE_SYMBOLS[feature]}
              title={t(`plan.features.${feature}.title`)}
              subtitle={t(`plan.features.${feature}.body`)}
            />
          ))}
        </RowGroup>
      </ScrollView>
      <PurchaseControls />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: 20 },
  title: { flex: 1 },
  content: { gap: 14, paddingBottom: 4 },
});
