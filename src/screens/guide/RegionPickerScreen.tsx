import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredGoBack } from '../../components/DeferredGoBack';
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
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/useStore';

const CONTINENTS: Continent[] = ['europe', 'americas', 'asiaPacific', 'other'];

interface RegionRowProps {
  choice: RegionId | 'auto';
  onPress(choice: RegionId | 'auto'): void;
}

function RegionRow({ choice, onPress }: RegionRowProps): ReactElement {
  const { t } = useTranslation(['guide', 'regions']);
  const isSelected = useAppSelector((state) =>
    selectSettings(state).regionMode === 'auto'
      ? choice === 'auto'
      : choice === selectRegionId(state),
  );
  const rowProps = { role: 'radio', isSelected, onPress: () => onPress(choice) } as const;
  return choice === 'auto' ? (
    <ListRow
      icon="crosshairs-gps"
      title={t('regionPicker.automatic')}
      subtitle={t('regionPicker.automaticHint')}
      {...rowProps}
    />
  ) : (
    <ListRow title={t(`regions:${choice}.name`)} {...rowProps} />
  );
}

export function RegionPickerScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isSaved, setIsSaved] = useState(false);
  const choose = useAsyncAction(async (choice: RegionId | 'auto') => {
    await dispatch(chooseRegion(choice));
    setIsSaved(true);
  });
  // Read once, so that the rows do not move while the screen is open.
  const [shownContinent] = useState(() => REGIONS[selectRegionId(store.getState())].continent);
  const continents = shownContinent === 'other' ? CONTINENTS : [shownContinent, ...CONTINENTS];

  return (
    <Screen
      header={<ScreenHeader title={t('regionPicker.title')} />}
      footer={choose.hasFailed && <SaveFailedNotice />}
    >
      <ListGroup>
        <RegionRow choice="auto" onPress={choose.run} />
      </ListGroup>
      {[...new Set(continents)].map((continent) => (
        <Fragment key={continent}>
          <SectionHeading title={t(`regionPicker.continents.${continent}`)} />
          <ListGroup>
            {REGION_IDS.filter((id) => REGIONS[id].continent === continent).map((id) => (
              <RegionRow key={id} choice={id} onPress={choose.run} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {isSaved && <DeferredGoBack />}
    </Screen>
  );
}
