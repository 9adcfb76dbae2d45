import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { AttachButton } from '../../components/identify/AttachButton';
import { KeyCandidates } from '../../components/identify/KeyCandidates';
import { KeyMatchList } from '../../components/identify/KeyMatchList';
import { KeyQuestionView } from '../../components/identify/KeyQuestionView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { KEY_QUESTIONS, matchGenera, type KeyAnswer } from '../../data/identification/tickKey';
import type { ScreenProps } from '../../Navigation/routes';
import { createAttachHandlers } from './createAttachHandlers';

export function TickKeyScreen({ navigation, route }: ScreenProps<'TickKey'>): ReactElement {
  const { t } = useTranslation('identify');
  const scrollRef = useRef<ScrollView>(null);
  const [answers, setAnswers] = useState<KeyAnswer[]>([]);
  const photo = route.params?.photo;
  const question = KEY_QUESTIONS[answers.length];
  const matches = matchGenera(answers);
  // An answer draws the next question first.
  const candidates = matchGenera(useDeferredValue(answers)).genera;

  function changeAnswers(nextAnswers: KeyAnswer[]): void {
    setAnswers(nextAnswers);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen header={<ScreenHeader title={t('actions.compare')} />} scrollRef={scrollRef}>
      <KeyCandidates genera={candidates} photo={photo} />
      {question ? (
        <KeyQuestionView
          question={question}
          onAnswer={(answer) => changeAnswers([...answers, answer])}
        />
      ) : (
        <>
          <KeyMatchList
            matches={matches}
            renderAction={(genus) =>
              photo && (
                <AttachButton
                  variant="tonal"
                  tick={{ photo, genus, genusConfidence: null }}
                  {...createAttachHandlers(navigation)}
                />
              )
            }
          />
          <Button variant="tonal" label={t('key.restart')} onPress={() => changeAnswers([])} />
        </>
      )}
      {answers.length > 0 && (
        <Button
          variant="plain"
          label={t('key.previous')}
          onPress={() => changeAnswers(answers.slice(0, -1))}
        />
      )}
    </Screen>
  );
}
