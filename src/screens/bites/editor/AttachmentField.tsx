import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { EngorgementIllustration } from '../../../components/illustrations/EngorgementIllustration';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { ATTACHMENT_TIMES, type AttachmentTime } from '../../../data/bites/bite';
import { radius, spacing } from '../../../data/theme/layout';

const engorgementLevels = {
  underOneDay: 'flat',
  oneToTwoDays: 'slightlySwollen',
  twoToThreeDays: 'swollen',
  overThreeDays: 'full',
} as const;

interface AttachmentFieldProps {
  value: AttachmentTime | null;
  onChange(value: AttachmentTime | null): void;
}

export function AttachmentField({ value, onChange }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation('bites');
  const { colors, isLargeText } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('editor.attachment')} style={styles.field}>
      <View style={styles.options}>
        {ATTACHMENT_TIMES.map((option) => {
          const isSelected = option === value;
          const background = isSelected ? colors.primary : colors.surface;
          return (
            <Touchable
              key={option}
              role="radio"
              label={t(`attachmentTimes.${option}`)}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[
                styles.option,
                { backgroundColor: background, flexBasis: isLargeText ? '45%' : '20%' },
              ]}
            >
              <View style={[styles.picture, { backgroundColor: colors.illustrationBackground }]}>
                <EngorgementIllustration level={engorgementLevels[option]} size={56} />
              </View>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
                style={styles.label}
              >
                {t(`attachmentTimes.${option}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <ChipGroup>
        <Chip
          label={t('editor.unknown')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, padding: spacing.xs, borderRadius: radius.control },
  picture: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control - spacing.xs,
  },
  label: { paddingVertical: 6 },
});
