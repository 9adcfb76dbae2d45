import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BitePhoto } from '../../../components/bites/BitePhoto';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { Bite } from '../../../data/bites/bite';
import { useFormatters } from '../../../hooks/useFormatters';

function Fact({
  label,
  children,
}: {
  label: string;
  children: ReactElement | string;
}): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
    </View>
  );
}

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
      <Fact label={t('facts.occurredAt')}>{formatDateTime(occurredAt, 'full')}</Fact>
      {removedAt !== occurredAt && (
        <Fact label={t('facts.removedAt')}>{formatDateTime(removedAt, 'full')}</Fact>
      )}
      {attachmentTime !== null && (
        <Fact label={t('facts.attachmentTime')}>{t(`attachmentTimes.${attachmentTime}`)}</Fact>
      )}
      <Fact label={t('facts.country')}>{t(`countries:${bite.country ?? 'other'}`)}</Fact>
      {genus !== null && (
        <Fact label={genusLabel}>
          <Text isItalic>{genus}</Text>
        </Fact>
      )}
      {bite.notes !== '' && <Fact label={t('facts.notes')}>{bite.notes}</Fact>}
    </Card>
  );
}
