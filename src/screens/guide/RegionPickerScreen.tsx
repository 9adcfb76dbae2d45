import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { REGION_IDS, REGIONS, type Continent, type RegionId } from '../../data/regions/regions';
import { selectRegionId } from '../../data/regions/regionSelectors';
import { chooseRegion } from '../../data/regions/regionThunks';
import { selectSettings } from '../../data/settings/settingsSlice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';

const CONTINENTS: Continent[] = ['europe', 'americas', 'asiaPacific', 'other'];

export function RegionPickerScreen({ navigation }: ScreenProps<'RegionPicker'>): ReactElement {
  const { t } = useTranslation(['guide', 'regions']);
  const dispatch = useAppDispatch();
  const shownRegionId = useAppSelector(selectRegionId);
  const isAutomatic = useAppSelector(selectSettings).regionMode === 'auto';
  const choose = useAsyncAction(async (choice: RegionId | 'auto') => {
    await dispatch(chooseRegion(choice));
    navigation.goBack();
  });
  const shownContinent = REGIONS[shownRegionId].continent;
  const continents = shownContinent === 'other' ? CONTINENTS : [shownContinent, ...CONTINENTS];

  return (
    <Screen
      header={<ScreenHeader title={t('regionPicker.title')} />}
      footer={choose.hasFailed && <SaveFailedNotice />}
    >
      <ListGroup>
        <ListRow
          role="radio"
          icon="crosshairs-gps"
          title={t('regionPicker.automatic')}
          subtitle={t('regionPicker.automaticHint')}
          isSelected={isAutomatic}
          onPress={() => void choose.run('auto')}
        />
      </ListGroup>
      {[...new Set(continents)].map((continent) => (
        <Fragment key={continent}>
          <SectionHeading title={t(`regionPicker.continents.${continent}`)} />
          <ListGroup>
            {REGION_IDS.filter((id) => REGIONS[id].continent === continent).map((id) => (
              <ListRow
                key={id}
                role="radio"
                title={t(`regions:${id}.name`)}
                isSelected={!isAutomatic && id === shownRegionId}
                onPress={() => void choose.run(id)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
