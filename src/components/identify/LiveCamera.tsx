import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraCapabilities, CameraHandle, CameraProblem } from '../../context/cameraView';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { GuideLayout } from '../../data/identification/camera/guideCrop';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../data/theme/layout';
import type { Analyser } from '../../hooks/identify/useAnalyser';
import { useCameraSettings } from '../../hooks/identify/useCameraSettings';
import { useIsScreenActive } from '../../hooks/identify/useIsScreenActive';
import { Deferred } from '../Deferred';
import { LightStatusBar } from '../LightStatusBar';
import { CameraControls } from './CameraControls';
import { CameraStatus, type CameraStatusId } from './CameraStatus';
import { CaptureBar } from './CaptureBar';
import { FocusTarget } from './FocusTarget';
import { FramingGuide } from './FramingGuide';

const CONTROLS_WIDTH = MIN_TOUCH_SIZE + 2 * spacing.md;
const MAXIMUM_GUIDE_SIDE = 400;

interface LiveCameraProps {
  analyser: Analyser;
  isModelLoading: boolean;
  onUnavailable(problem: CameraProblem): void;
  onCompare(): void;
}

export function LiveCamera({
  analyser,
  isModelLoading,
  onUnavailable,
  onCompare,
}: LiveCameraProps): ReactElement {
  const { CameraView } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isActive = useIsScreenActive() && !analyser.isPicking;
  const settings = useCameraSettings(isActive);
  const camera = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();
  const [layout, setLayout] = useState<GuideLayout>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const verticalMargin = Math.max(insets.top, radius.sheet) + spacing.sm;
    const availableSide = Math.min(width - 2 * CONTROLS_WIDTH, height - 2 * verticalMargin);
    setLayout({ width, height, guideSide: Math.min(availableSide, MAXIMUM_GUIDE_SIDE) });
  }

  function toggleInvert(): void {
    analyser.clearProblem();
    settings.toggleInvert();
  }

  function getStatus(): CameraStatusId {
    if (analyser.isAnalysing) return 'analysing';
    if (settings.isInverted) return 'inverted';
    return isModelLoading ? 'modelLoading' : 'ready';
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View testID="viewfinder" onLayout={handleLayout} style={styles.viewfinder}>
        <Deferred>
          <CameraView
            ref={camera}
            isActive={isActive}
            isTorchOn={settings.isTorchOn}
            isInverted={settings.isInverted}
            zoomFactor={settings.zoomFactor}
            onReady={setCapabilities}
            onUnavailable={onUnavailable}
          />
        </Deferred>
        {layout && <FramingGuide layout={layout} hasScrim={!settings.isInverted} />}
        <FocusTarget onFocus={(point) => camera.current?.focusAt(point)} />
        <View style={styles.controls}>
          <CameraControls
            settings={{ ...settings, toggleInvert }}
            hasTorch={capabilities?.hasTorch ?? false}
          />
        </View>
      </View>
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <CameraStatus status={getStatus()} problem={analyser.problem} />
        <CaptureBar
          isCameraReady={Boolean(capabilities && layout)}
          isModelLoading={isModelLoading}
          isAnalysing={analyser.isAnalysing}
          onCapture={() => analyser.analyseCapture(() => camera.current!.captureStill(layout!))}
          onChoosePhoto={analyser.analyseLibraryPhoto}
          onCompare={onCompare}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  viewfinder: { flex: 1, justifyContent: 'center' },
  controls: { alignSelf: 'flex-end', marginRight: spacing.md },
  panel: {
    maxHeight: '58%',
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
