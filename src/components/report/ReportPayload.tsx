import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates } from '../../data/sightings/map/geometry';
import { spacing } from '../../data/theme/layout';
import type { ReportDraft } from '../../hooks/map/useReportDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ReportPayloadProps {
  draft: Pick<ReportDraft, 'cell' | 'date' | 'genus'>;
}

/** Every field of the report that is about to be sent. */
export function ReportPayload({ draft: { cell, date, genus } }: ReportPayloadProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatDate } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="lock-outline" size={20} color="primary" />
        <Text role="heading" variant="calloutStrong" color="primary" style={styles.headingText}>
          {t('report.payload.heading')}
        </Text>
      </View>
      <FactRow
        label={t('report.payload.area')}
        value={cell ? formatCoordinates(cell.centre) : t('report.payload.areaMissing')}
      />
      <FactRow label={t('report.payload.date')} value={formatDate(date, 'full')} />
      <FactRow
        label={t('report.payload.genus')}
        value={genus ?? t('report.payload.genusMissing')}
        isItalic={genus !== undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flex: 1 },
});
