import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { Frond } from './drawing/Frond';
import {
  CameraScene,
  FailureScene,
  FurCheckScene,
  NoBitesScene,
  NoReportsScene,
  OfflineScene,
  PhotosScene,
  PrivacyScene,
  SuccessScene,
  WatchCompletedScene,
} from './emptyState/scenes';

const SCENES = {
  noBites: NoBitesScene,
  noReports: NoReportsScene,
  offline: OfflineScene,
  camera: CameraScene,
  failure: FailureScene,
  success: SuccessScene,
  privacy: PrivacyScene,
  furCheck: FurCheckScene,
  watchCompleted: WatchCompletedScene,
  photos: PhotosScene,
};

export type EmptyStateScene = keyof typeof SCENES;

const LIGHT_BACKDROP = {
  sky: '#D9E7D8',
  ground: '#B5D0B5',
  nearFrond: '#5C9A6E',
  farFrond: '#93BD97',
};
const DARK_BACKDROP = {
  sky: '#22392C',
  ground: '#31523F',
  nearFrond: '#5C9A6E',
  farFrond: '#3F6E50',
};

interface EmptyStateIllustrationProps extends IllustrationProps {
  scene: EmptyStateScene;
  width: number;
}

/** A 4:3 picture with a transparent background. */
export const EmptyStateIllustration = memo(function EmptyStateIllustration({
  scene,
  width,
  label,
}: EmptyStateIllustrationProps): ReactElement {
  const backdrop = useTheme().isDark ? DARK_BACKDROP : LIGHT_BACKDROP;
  const Scene = SCENES[scene];
  return (
    <Canvas width={width} height={width * 0.75} viewBox="-120 -90 240 180" label={label}>
      <Path d="M-50 72A86 86 0 1 1 50 72Z" fill={backdrop.sky} />
      <Frond x={-70} y={74} length={84} lean={-10} color={backdrop.farFrond} />
      <Frond x={74} y={74} length={66} lean={12} color={backdrop.nearFrond} />
      <Path d="M-108 78C-60 62 60 62 108 78C60 84 -60 84 -108 78Z" fill={backdrop.ground} />
      <Scene />
    </Canvas>
  );
});
