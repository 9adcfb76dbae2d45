import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceRow } from '../../components/guide/AdviceRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { Region } from '../../data/content/contentPack';

export function Precautions({ region }: { region: Region }): ReactElement {
  const { t } = useTranslation('guide');
  const { clothing, repellent, bodyCheck, pets } = region.commonPrecautions;
  return (
    <>
      <SectionHeading title={t('home.precautions')} />
      <ListGroup>
        {region.precautions.map((text) => (
          <AdviceRow key={text} icon="map-marker-check-outline" text={text} />
        ))}
        <AdviceRow icon="tshirt-crew-outline" text={clothing} />
        <AdviceRow icon="spray" text={repellent} />
        <AdviceRow icon="magnify" text={bodyCheck} />
        <AdviceRow icon="paw-outline" text={pets} />
      </ListGroup>
    </>
  );
}
