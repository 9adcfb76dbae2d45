import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates } from '../../data/sightings/map/geometry';
import { spacing } from '../../data/theme/layout';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReportDraft } from '../../hooks/map/useReportDraft';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PayloadRowProps {
  name: string;
  value: string;
  detail?: string;
  isItalic?: boolean;
}

function PayloadRow({ name, value, detail, isItalic }: PayloadRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="callout" color="textSecondary" style={styles.name}>
        {name}
      </Text>
      <View style={styles.value}>
        <Text variant="callout" align="right" isItalic={isItalic}>
          {value}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" align="right">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface ReportPayloadProps {
  draft: Pick<ReportDraft, 'cell' | 'date' | 'genus'>;
  placeName?: string;
}

/** Every field of the report that is about to be sent. */
export function ReportPayload({
  draft: { cell, date, genus },
  placeName,
}: ReportPayloadProps): ReactElement {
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
      <PayloadRow
        name={t('report.payload.area')}
        value={cell ? formatCoordinates(cell.centre) : t('report.payload.areaMissing')}
        detail={placeName}
      />
      <PayloadRow name={t('report.payload.date')} value={formatDate(date, 'full')} />
      <PayloadRow
        name={t('report.payload.genus')}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});
