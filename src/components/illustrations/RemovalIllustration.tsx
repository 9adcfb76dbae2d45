import { memo, type ReactElement } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { useSvgId } from './drawing/useSvgId';
import {
  CleanScene,
  ClinicScene,
  DisposeScene,
  GlovesScene,
  NoteScene,
} from './removal/careScenes';
import { BurnScene, NoTweezersScene, OilScene, SqueezeScene } from './removal/prohibitedScenes';
import {
  CreamScene,
  DisinfectScene,
  FreezeScene,
  GripScene,
  HookScene,
  LetDropScene,
  PullScene,
  RockScene,
} from './removal/techniqueScenes';

const SCENES = {
  grip: GripScene,
  pull: PullScene,
  hook: HookScene,
  rock: RockScene,
  disinfect: DisinfectScene,
  gloves: GlovesScene,
  freeze: FreezeScene,
  cream: CreamScene,
  letDrop: LetDropScene,
  clinic: ClinicScene,
  clean: CleanScene,
  dispose: DisposeScene,
  note: NoteScene,
  burn: BurnScene,
  oil: OilScene,
  squeeze: SqueezeScene,
  noTweezers: NoTweezersScene,
};

export type RemovalScene = keyof typeof SCENES;

interface RemovalIllustrationProps extends IllustrationProps {
  step: RemovalScene;
  width: number;
}

/** A 16:9 picture with its own rounded background. */
export const RemovalIllustration = memo(function RemovalIllustration({
  step,
  width,
  label,
}: RemovalIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useSvgId();
  const Scene = SCENES[step];
  return (
    <Canvas width={width} height={(width * 9) / 16} viewBox="0 0 320 180" label={label}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={320} height={180} rx={14} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={320} height={180} fill={colors.illustrationBackground} />
        <Scene />
      </G>
    </Canvas>
  );
});
