import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseCountry } from '../../data/regions/regionThunks';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useAppDispatch } from '../../hooks/useStore';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { CountryPicker } from './CountryPicker';

/** Names the country that steps and phone numbers follow, and lets the user change it. */
export function CurrentCountryCard(): ReactElement {
  const { t } = useTranslation(['guide', 'countries']);
  const dispatch = useAppDispatch();
  const country = useCurrentCountry();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <Card isFlush>
      <ListRow
        icon="map-marker-outline"
        title={t('country.adviceFor', { country: t(`countries:${country ?? 'other'}`) })}
        onPress={() => setIsPickerVisible(true)}
      />
      <CountryPicker
        title={t('country.title')}
        hint={t('country.changeHint')}
        isVisible={isPickerVisible}
        value={country}
        onChange={(chosenCountry) => dispatch(chooseCountry(chosenCountry))}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}
