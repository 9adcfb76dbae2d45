import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LanguageList } from '../../components/LanguageList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { getPhotoFileNames, type Bite } from '../../data/bites/bite';
import { LANGUAGE_NAMES, type Language } from '../../data/content/i18n/localeIndex';
import { spacing } from '../../data/theme/layout';
import { useBiteSummary } from '../../hooks/care/useBiteSummary';
import type { ScreenProps } from '../../Navigation/routes';
import { SummaryDocument } from './SummaryDocument';

/** The controls are in the app's language. Only the document follows the chosen one. */
function Summary({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('care');
  const { fontScale, isLargeText } = useTheme();
  const { options, language, changeLanguage, share } = useBiteSummary(bite);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const hasPhotos = getPhotoFileNames(bite).length > 0;
  const title = bite.subject.kind === 'pet' ? t('summary.petTitle') : t('summary.personTitle');

  const languageLabel = t('summary.changeLanguage', { language: LANGUAGE_NAMES[language] });
  const openLanguages = (): void => setIsChoosingLanguage(true);

  function selectLanguage(nextLanguage: Language): void {
    setIsChoosingLanguage(false);
    void changeLanguage(nextLanguage);
  }

  // With large text the footer has room for one button only.
  const languageAction = isLargeText && (
    <IconButton icon="translate" label={languageLabel} onPress={openLanguages} />
  );
  const footer = (
    <>
      {share.hasFailed && <Notice isAlert tone="warning" message={t('summary.shareFailed')} />}
      <View style={styles.actions}>
        {!isLargeText && (
          <Button
            variant="tonal"
            icon="translate"
            label={LANGUAGE_NAMES[language]}
            spokenLabel={languageLabel}
            onPress={openLanguages}
          />
        )}
        <Button
          icon={hasPhotos ? undefined : 'export-variant'}
          label={hasPhotos ? t('summary.shareWithPhotos') : t('summary.share')}
          isLoading={share.isPending}
          onPress={() => share.run({ includesPhotos: true })}
          style={styles.shareButton}
        />
      </View>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} action={languageAction} />} footer={footer}>
      <ThemeProvider language={language} fontScale={fontScale}>
        <SummaryDocument bite={bite} options={options} />
      </ThemeProvider>
      {hasPhotos && (
        <Button
          variant="plain"
          label={t('summary.shareTextOnly')}
          onPress={() => share.run({ includesPhotos: false })}
        />
      )}
      <Sheet
        isVisible={isChoosingLanguage}
        title={t('summary.language')}
        onClose={() => setIsChoosingLanguage(false)}
      >
        <LanguageList value={language} onChange={selectLanguage} />
      </Sheet>
    </Screen>
  );
}

export function BiteSummaryScreen({ route }: ScreenProps<'BiteSummary'>): ReactElement {
  return <BiteLoader biteId={route.params.biteId}>{(bite) => <Summary bite={bite} />}</BiteLoader>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flex: 1 },
});
