import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../data/theme/layout';
import { Icon, type IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SHUTTER_SIZE = 76;

interface SideActionProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

function SideAction({ icon, label, isDisabled, onPress }: SideActionProps): ReactElement {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.sideAction}>
      <IconCircle name={icon} size={44} tone={isDisabled ? 'neutral' : 'primary'} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxScale={1.2}
        style={styles.sideLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface CaptureBarProps {
  isCameraReady: boolean;
  isModelLoading: boolean;
  isAnalysing: boolean;
  onCapture(): void;
  onChoosePhoto(): void;
  onCompare(): void;
}

export function CaptureBar({
  isCameraReady,
  isModelLoading,
  isAnalysing,
  onCapture,
  onChoosePhoto,
  onCompare,
}: CaptureBarProps): ReactElement {
  const { t } = useTranslation('identify');
  const { colors } = useTheme();
  const isShutterBusy = isModelLoading || isAnalysing || !isCameraReady;
  return (
    <View style={styles.bar}>
      <SideAction
        icon="image-outline"
        label={t('actions.choosePhoto')}
        isDisabled={isModelLoading || isAnalysing}
        onPress={onChoosePhoto}
      />
      <Touchable
        label={t('camera.capture')}
        disabled={isShutterBusy}
        aria-busy={isShutterBusy}
        onPress={onCapture}
        style={[styles.shutterRing, { borderColor: colors.primary }]}
      >
        <View style={[styles.shutter, { backgroundColor: colors.primary }]}>
          {isShutterBusy ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="magnify" size={30} color="onPrimary" />
          )}
        </View>
      </Touchable>
      <SideAction
        icon="book-open-page-variant-outline"
        label={t('actions.compare')}
        isDisabled={isAnalysing}
        onPress={onCompare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingBottom: spacing.md },
  sideAction: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  sideLabel: { maxWidth: 120 },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  shutter: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
