import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { type PersonalRecord, RECORD_KINDS } from '../../domain/records';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { RecordBadge } from '../records/RecordBadge';
import { SessionLink } from '../sessions/SessionLink';

interface RecordsCardProps {
  records: readonly PersonalRecord[];
}

export function RecordsCard({ records }: RecordsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecordValue } = useLocale();
  const navigation = useNavigation();

  return (
    <Card>
      <Heading title={t('dashboard.personalRecords')}>
        <Touchable onPress={() => navigation.navigate('Tabs', { tab: 'records' })} style={styles.seeAll}>
          <ThemedText preset="label" color={colors.accent}>
            {t('dashboard.seeAll')}
          </ThemedText>
        </Touchable>
      </Heading>
      <View style={styles.records}>
        {RECORD_KINDS.map((kind) => {
          const record = records.find((candidate) => candidate.kind === kind);
          return (
            <SessionLink key={kind} sessionId={record?.sessionId} style={styles.record}>
              <RecordBadge kind={kind} size={54} isEarned={record !== undefined} />
              <ThemedText preset="value" isSingleLine style={styles.value}>
                {formatRecordValue(kind, record?.value ?? null)}
              </ThemedText>
              <ThemedText preset="axis" isCentered>
                {t(`records.kinds.${kind}`)}
              </ThemedText>
            </SessionLink>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  seeAll: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', margin: -12, paddingHorizontal: 12 },
  records: { flexDirection: 'row', marginHorizontal: -10 },
  record: { flex: 1, alignItems: 'center', gap: 2 },
  value: { marginTop: 5 },
});
