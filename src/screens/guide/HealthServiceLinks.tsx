import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/guide/LinkRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { Region } from '../../data/content/contentPack';
import { selectLanguage } from '../../data/content/i18n/languageSelectors';
import { getHealthServiceUrl } from '../../data/regions/countries';
import { listLinkedCountries } from '../../data/regions/countryRegions';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useAppSelector } from '../../hooks/useStore';

export function HealthServiceLinks({ region }: { region: Region }): ReactElement | null {
  const { t } = useTranslation(['guide', 'countries']);
  const language = useAppSelector(selectLanguage);
  const countries = listLinkedCountries(region.id, useCurrentCountry());
  if (countries.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('home.healthService')} />
      <ListGroup>
        {countries.map((country) => (
          <LinkRow
            key={country}
            icon="hospital-building"
            title={t(`countries:${country}`)}
            url={getHealthServiceUrl(country, language)}
          />
        ))}
      </ListGroup>
    </>
  );
}
