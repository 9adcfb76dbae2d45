import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BiteLoader } from '../../components/care/BiteLoader';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { getPhotoFileNames, type Bite } from '../../data/bites/bite';
import { LANGUAGE_NAMES, LANGUAGES } from '../../data/content/i18n/localeIndex';
import { useBiteSummary } from '../../hooks/care/useBiteSummary';
import type { ScreenProps } from '../../Navigation/routes';
import { SummaryDocument } from './SummaryDocument';

/** The controls are in the app's language. Only the document follows the chosen one. */
function Summary({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('care');
  const { fontScale } = useTheme();
  const { summary, language, changeLanguage, share } = useBiteSummary(bite);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const hasPhotos = getPhotoFileNames(bite).length > 0;
  const title = bite.subject.kind === 'pet' ? t('summary.petTitle') : t('summary.personTitle');

  const footer = (
    <>
      {share.hasFailed && <Notice isAlert tone="warning" message={t('summary.shareFailed')} />}
      <Button
        icon="export-variant"
        label={hasPhotos ? t('summary.shareWithPhotos') : t('summary.share')}
        isLoading={share.isPending}
        onPress={() => share.run({ includesPhotos: true })}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <Button
        variant="tonal"
        isCompact
        icon="translate"
        label={LANGUAGE_NAMES[language]}
        spokenLabel={t('summary.changeLanguage', { language: LANGUAGE_NAMES[language] })}
        onPress={() => setIsChoosingLanguage(true)}
        style={styles.languageButton}
      />
      <ThemeProvider language={language} fontScale={fontScale}>
        <SummaryDocument summary={summary} />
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
        <ListGroup>
          {LANGUAGES.map((option) => (
            <ListRow
              key={option}
              role="radio"
              title={LANGUAGE_NAMES[option]}
              isSelected={option === language}
              onPress={() => {
                setIsChoosingLanguage(false);
                void changeLanguage(option);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Screen>
  );
}

export function BiteSummaryScreen({ route }: ScreenProps<'BiteSummary'>): ReactElement {
  return <BiteLoader biteId={route.params.biteId}>{(bite) => <Summary bite={bite} />}</BiteLoader>;
}

const styles = StyleSheet.create({ languageButton: { alignSelf: 'flex-end' } });
