import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../data/content/i18n/localeIndex';
import { resolveLanguage } from '../../data/content/i18n/resolveLanguage';
import { selectLocaleTags } from '../../data/device/deviceSlice';
import { selectSettings } from '../../data/settings/settingsSlice';
import { updateSettings } from '../../data/settings/settingsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';

const sortedLanguages = [...LANGUAGES].sort((first, second) =>
  LANGUAGE_NAMES[first].localeCompare(LANGUAGE_NAMES[second], 'en'),
);

export function LanguagePickerScreen({ navigation }: ScreenProps<'LanguagePicker'>): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { language: chosenLanguage } = useAppSelector(selectSettings);
  const deviceLanguage = resolveLanguage(useAppSelector(selectLocaleTags));
  const save = useAsyncAction(async (language: Language | null) => {
    await dispatch(updateSettings({ language }));
    navigation.goBack();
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
      <ListGroup>
        {sortedLanguages.map((language) => (
          <ListRow
            key={language}
            role="radio"
            title={LANGUAGE_NAMES[language]}
            isSelected={language === chosenLanguage}
            onPress={() => save.run(language)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
