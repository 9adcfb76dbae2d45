import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredGoBack } from '../../components/DeferredGoBack';
import { LanguageList } from '../../components/LanguageList';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LANGUAGE_NAMES, type Language } from '../../data/content/i18n/localeIndex';
import { resolveLanguage } from '../../data/content/i18n/resolveLanguage';
import { selectLocaleTags } from '../../data/device/deviceSlice';
import { selectSettings } from '../../data/settings/settingsSlice';
import { updateSettings } from '../../data/settings/settingsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';

export function LanguagePickerScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { language: chosenLanguage } = useAppSelector(selectSettings);
  const deviceLanguage = resolveLanguage(useAppSelector(selectLocaleTags));
  const [isSaved, setIsSaved] = useState(false);
  const save = useAsyncAction(async (language: Language | null) => {
    await dispatch(updateSettings({ language }));
    setIsSaved(true);
  });
  return (
    <Screen
      header={<ScreenHeader title={t('language.title')} />}
      footer={save.hasFailed && <SaveFailedNotice />}
    >
      <ListGroup>
        <ListRow
          role="radio"
          title={t('language.system')}
          subtitle={LANGUAGE_NAMES[deviceLanguage]}
          isSelected={chosenLanguage === null}
          onPress={() => save.run(null)}
        />
      </ListGroup>
      <LanguageList value={chosenLanguage} onChange={save.run} />
      {isSaved && <DeferredGoBack />}
    </Screen>
  );
}
