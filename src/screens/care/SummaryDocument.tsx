import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BitePhoto } from '../../components/bites/BitePhoto';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { Icon, type IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { Bite } from '../../data/bites/bite';
import type { DayStatus } from '../../data/bites/watch';
import {
  createBiteSummary,
  type BiteSummary,
  type SummaryEntry,
  type SummaryFact,
  type SummaryOptions,
} from '../../data/summary/biteSummary';
import type { ColorName } from '../../data/theme/colors';
import { NARROW_CONTENT_WIDTH, spacing } from '../../data/theme/layout';

const UNANSWERED = { icon: 'help-circle-outline', color: 'textSecondary' } as const;
const ANSWER_STYLES: Record<DayStatus, { icon: IconName; color: ColorName }> = {
  symptoms: { icon: 'alert-circle', color: 'danger' },
  noSymptoms: { icon: 'check', color: 'text' },
  unanswered: UNANSWERED,
  upcoming: UNANSWERED,
};

/** Two columns, or one with large text. A screen reader reads both as one item. */
function TableRow({ label, children }: { label: ReactNode; children: ReactNode }): ReactElement {
  const { isLargeText, language } = useTheme();
  return (
    <View accessible accessibilityLanguage={language} style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.labelColumn}>{label}</View>
      <View style={!isLargeText && styles.valueColumn}>{children}</View>
    </View>
  );
}

function SecondaryText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

function SummaryFactRow({ label, value, remark, isLatinName }: SummaryFact): ReactElement {
  return (
    <TableRow
      label={
        <Text variant="callout" color="textSecondary">
          {label}
        </Text>
      }
    >
      <Text variant="calloutStrong" isItalic={isLatinName}>
        {value}
      </Text>
      {remark ? <SecondaryText text={remark} /> : null}
    </TableRow>
  );
}

function PeriodRow({ dates, days, answer, status }: BiteSummary['periods'][number]): ReactElement {
  const { contentWidth, isLargeText } = useTheme();
  const { icon, color } = ANSWER_STYLES[status];
  const label = (
    <>
      <Text variant="callout">{dates}</Text>
      <SecondaryText text={days} />
    </>
  );
  return (
    <TableRow label={label}>
      <View style={styles.answer}>
        {!isLargeText && contentWidth >= NARROW_CONTENT_WIDTH && (
          <Icon name={icon} size={20} color={color} />
        )}
        <Text
          variant={status === 'symptoms' ? 'calloutStrong' : 'callout'}
          color={color}

          style={styles.answerText}
        >
          {answer}
        </Text>
      </View>
    </TableRow>
  );
}

function EntryBlock({ heading, width, note, photo }: SummaryEntry): ReactElement {
  return (
    <View style={styles.entry}>
      <Text variant="calloutStrong">{heading}</Text>
      {width ? <Text variant="callout">{width}</Text> : null}
      {note ? <Text variant="callout">{note}</Text> : null}
      {photo && (
        <BitePhoto
          photo={photo.fileName}
          label={photo.label}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
    </View>
  );
}

interface SummaryDocumentProps {
  bite: Bite;
  options: SummaryOptions;
}

export function SummaryDocument({ bite, options }: SummaryDocumentProps): ReactElement {
  const summary = createBiteSummary(bite, options);
  return (
    <>
      <Card>
        <View>
          <Text variant="calloutStrong" color="textSecondary">
            {summary.title}
          </Text>
          <Text role="heading" variant="largeTitle">
            {summary.subject.value}
          </Text>
        </View>
        {summary.onsets.map(({ symptoms, since }) => (
          <Notice key={since} tone="danger" title={symptoms} message={since} />
        ))}
        {summary.onsets.length === 0 && <Divider />}
        {summary.facts.map((fact) => (
          <SummaryFactRow key={fact.label} {...fact} />
        ))}
      </Card>
      <SectionHeading title={summary.symptomsHeading} />
      <Card>
        {summary.periods.map((period) => (
          <PeriodRow key={period.days} {...period} />
        ))}
      </Card>
      {summary.entries.length > 0 && (
        <>
          <SectionHeading title={summary.entriesHeading} />
          <ListGroup>
            {summary.entries.map((entry) => (
              <EntryBlock key={entry.id} {...entry} />
            ))}
          </ListGroup>
        </>
      )}
      <Footnote text={summary.disclaimer} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  labelColumn: { flex: 4 },
  valueColumn: { flex: 5 },
  answer: { flexDirection: 'row', gap: 6 },
  answerText: { flex: 1 },
  entry: { gap: 2, padding: spacing.lg },
  photo: { marginTop: spacing.sm },
});
