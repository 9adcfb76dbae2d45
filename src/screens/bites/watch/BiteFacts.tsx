import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BitePhoto } from '../../../components/bites/BitePhoto';
import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import type { Bite } from '../../../data/bites/bite';
import { useFormatters } from '../../../hooks/useFormatters';

export function BiteFacts({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation(['bites', 'countries']);
  const { formatDateTime } = useFormatters();
  const { photoFileName, occurredAt, removedAt, attachmentTime, genus, genusConfidence } = bite;
  const genusLabel =
    genusConfidence === null
      ? t('facts.genus')
      : t('facts.suggestedGenus', { percent: Math.round(genusConfidence * 100) });
  return (
    <Card>
      {photoFileName !== null && <BitePhoto photo={photoFileName} />}
      <FactRow label={t('facts.occurredAt')} value={formatDateTime(occurredAt, 'full')} />
      {removedAt !== occurredAt && (
        <FactRow label={t('facts.removedAt')} value={formatDateTime(removedAt, 'full')} />
      )}
      {attachmentTime !== null && (
        <FactRow label={t('facts.attachmentTime')} value={t(`attachmentTimes.${attachmentTime}`)} />
      )}
      <FactRow label={t('facts.country')} value={t(`countries:${bite.country ?? 'other'}`)} />
      {genus !== null && <FactRow isItalic label={genusLabel} value={genus} />}
      {bite.notes !== '' && <FactRow label={t('facts.notes')} value={bite.notes} />}
    </Card>
  );
}
