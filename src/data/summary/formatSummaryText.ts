import type { TFunction } from 'i18next';
import type { BiteSummary, SummaryEntry, SummaryFact } from './biteSummary';

function formatEntry({ heading, width, photo, note }: SummaryEntry): string {
  return [heading, width, photo?.label, note].filter(Boolean).join('\n');
}

/** Returns plain text, in blocks that are separated by a blank line. */
export function formatSummaryText(t: TFunction<'care'>, summary: BiteSummary): string {
  function formatFact({ label, value, remark }: SummaryFact): string {
    const line = `${t('summary.label', { label })} ${value}`;
    return remark ? `${line} (${remark})` : line;
  }

  const onsetLines = summary.onsets.map(({ symptoms, since }) =>
    formatFact({ label: symptoms, value: since }),
  );
  const periodLines = summary.periods.map(({ dates, days, answer }) =>
    formatFact({ label: `${dates} (${days})`, value: answer }),
  );
  const entryBlocks = summary.entries.map(formatEntry);
  const blocks = [
    summary.title,
    [summary.subject, ...summary.facts].map(formatFact).join('\n'),
    onsetLines.join('\n'),
    [summary.symptomsHeading, ...periodLines].join('\n'),
    ...(entryBlocks.length > 0 ? [summary.entriesHeading, ...entryBlocks] : []),
    summary.disclaimer,
  ];
  return blocks.filter(Boolean).join('\n\n');
}
