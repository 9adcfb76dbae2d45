import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import type { Region } from '../../data/content/contentPack';
import { RISK_AREAS_COMPILED } from '../../data/regions/riskAreas';
import { useFormatters } from '../../hooks/useFormatters';

export function RiskAreas({ region }: { region: Region }): ReactElement | null {
  const { t } = useTranslation('guide');
  const { formatDate } = useFormatters();
  if (region.riskAreas.length === 0) return null;
  const date = formatDate(RISK_AREAS_COMPILED, 'monthYear');
  return (
    <>
      <SectionHeading title={t('home.riskAreas')} />
      {region.riskAreas.map(({ name, note }) => (
        <Notice key={name} tone="warning" icon="map-marker-alert" title={name} message={note} />
      ))}
      <Footnote text={t('home.riskAreasNote', { date })} />
    </>
  );
}
