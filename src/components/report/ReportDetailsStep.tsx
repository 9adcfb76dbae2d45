import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../data/theme/layout';
import type { ReportDraft } from '../../hooks/map/useReportDraft';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { InvalidDateNotice } from './InvalidDateNotice';
import { ReportDateField } from './ReportDateField';
import { ReportGenusField } from './ReportGenusField';

export function ReportDetailsStep({ draft }: { draft: ReportDraft }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      <Text variant="bodyStrong">{t('report.dateHeading')}</Text>
      <ReportDateField date={draft.date} onChange={draft.setDate} />
      {!draft.isDateValid && <InvalidDateNotice />}
      <Text variant="bodyStrong" style={styles.secondHeading}>
        {t('report.genusHeading')}
      </Text>
      <ReportGenusField genus={draft.genus} onChange={draft.setGenus} />
      <View style={styles.privacy}>
        <Icon name="lock-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.privacyText}>
          {t('report.privacy')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondHeading: { marginTop: spacing.sm },
  privacy: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  privacyText: { flex: 1 },
});
