import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../data/theme/colors';
import { radius, spacing } from '../../data/theme/layout';
import type { CameraSettings } from '../../hooks/identify/useCameraSettings';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ToggleProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  background: ColorName;
  onToggle(): void;
}

function Toggle({ icon, label, isOn, background, onToggle }: ToggleProps): ReactElement {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      color={isOn ? 'hero' : 'onHero'}
      background={isOn ? 'onHero' : background}
      onPress={onToggle}
    />
  );
}

interface CameraControlsProps {
  settings: CameraSettings;
  hasTorch: boolean;
}

export function CameraControls({ settings, hasTorch }: CameraControlsProps): ReactElement {
  const { t } = useTranslation('identify');
  const { colors } = useTheme();
  // The inverted view has no scrim, so translucent controls could vanish on it.
  const background = settings.isInverted ? 'hero' : 'heroControl';
  return (
    <View style={styles.column}>
      <Toggle
        icon="invert-colors"
        label={t('camera.invert')}
        isOn={settings.isInverted}
        background={background}
        onToggle={settings.toggleInvert}
      />
      {hasTorch && (
        <Toggle
          icon="flashlight"
          label={t('camera.torch')}
          isOn={settings.isTorchOn}
          background={background}
          onToggle={settings.toggleTorch}
        />
      )}
      <Touchable
        label={t('camera.zoom', { factor: settings.zoomFactor })}
        onPress={settings.cycleZoom}
        style={[styles.zoom, { backgroundColor: colors[background] }]}
      >
        <Text variant="calloutStrong" color="onHero" maxScale={1.2}>
          {`${settings.zoomFactor}×`}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  zoom: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
