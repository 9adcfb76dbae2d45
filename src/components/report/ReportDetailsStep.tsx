import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../data/theme/layout';
import type { ReportDraft } from '../../hooks/map/useReportDraft';
import { Footnote } from '../Footnote';
import { GenusTiles } from '../GenusTiles';
import { Text } from '../Text';
import { InvalidDateNotice } from './InvalidDateNotice';
import { ReportDateField } from './ReportDateField';

export function ReportDetailsStep({ draft }: { draft: ReportDraft }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      <Text role="heading" variant="bodyStrong">
        {t('report.dateHeading')}
      </Text>
      <ReportDateField date={draft.date} onChange={draft.setDate} />
      {!draft.isDateValid && <InvalidDateNotice />}
      <Text role="heading" variant="bodyStrong" style={styles.secondHeading}>
        {t('report.genusHeading')}
      </Text>
      <GenusTiles
        label={t('report.genusHeading')}
        unknownLabel={t('report.genusUnknown')}
        value={draft.genus ?? null}
        onChange={(genus) => draft.setGenus(genus ?? undefined)}
      />
      <Footnote icon="lock-outline" text={t('report.privacy')} />
    </>
  );
}

const styles = StyleSheet.create({
  secondHeading: { marginTop: spacing.sm },
});
