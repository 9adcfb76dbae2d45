import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { KEY_QUESTIONS, type KeyAnswer, type KeyQuestion } from '../../data/identification/tickKey';
import { CARD_SHADOW, radius, spacing } from '../../data/theme/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { Deferred } from '../Deferred';
import { Icon } from '../Icon';
import { KeyIllustration } from '../illustrations/KeyIllustration';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PICTURE_SIZE = 80;

interface KeyQuestionViewProps {
  question: KeyQuestion;
  onAnswer(answer: KeyAnswer): void;
}

export function KeyQuestionView({ question, onAnswer }: KeyQuestionViewProps): ReactElement {
  const { t } = useTranslation('identify');
  const { colors, isLargeText } = useTheme();
  const title = t(`key.questions.${question.id}.title`);
  const number = KEY_QUESTIONS.indexOf(question) + 1;
  useAnnouncement(title);
  return (
    <>
      <View style={styles.texts}>
        <Text variant="captionStrong" color="primary">
          {t('key.progress', { number, total: KEY_QUESTIONS.length })}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {t(`key.questions.${question.id}.hint`)}
        </Text>
      </View>
      {question.features.map((feature) => (
        <Touchable
          key={feature}
          label={t(`key.features.${feature}`)}
          onPress={() => onAnswer(feature)}
          style={[styles.option, !isLargeText && styles.row, { backgroundColor: colors.surface }]}
        >
          <View style={styles.picture}>
            <Deferred>
              <KeyIllustration feature={feature} size={PICTURE_SIZE} />
            </Deferred>
          </View>
          <Text
            variant="bodyStrong"
            align={isLargeText ? 'center' : undefined}
            style={!isLargeText && styles.label}
          >
            {t(`key.features.${feature}`)}
          </Text>
          {!isLargeText && <Icon name="chevron-right" color="outline" />}
        </Touchable>
      ))}
      <Button variant="tonal" label={t('key.cannotTell')} onPress={() => onAnswer(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingHorizontal: 2 },
  option: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    boxShadow: CARD_SHADOW,
  },
  row: { flexDirection: 'row' },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  label: { flex: 1 },
});
