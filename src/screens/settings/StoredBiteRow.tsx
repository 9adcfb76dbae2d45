import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DeletableRow } from '../../components/DeletableRow';
import type { Bite } from '../../data/bites/bite';
import { getCalendarDate } from '../../data/dates/calendarDate';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import { useFormatters } from '../../hooks/useFormatters';

interface StoredBiteRowProps {
  bite: Bite;
  onOpen(): void;
  /** Receives the bite's title and date, for the confirmation. */
  onDelete(description: string): void;
}

export function StoredBiteRow({ bite, onOpen, onDelete }: StoredBiteRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const title = useBiteTitle(bite);
  const date = useFormatters().formatDate(getCalendarDate(bite.occurredAt), 'full');
  const description = `${title}, ${date}`;
  return (
    <Card isFlush>
      <DeletableRow
        title={title}
        subtitle={date}
        onPress={onOpen}
        deleteLabel={t('data.deleteBiteLabel', { bite: description })}
        onDelete={() => onDelete(description)}
      />
    </Card>
  );
}
