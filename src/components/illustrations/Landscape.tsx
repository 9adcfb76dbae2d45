import { memo, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { Frond } from './drawing/Frond';
import { useSvgId } from './drawing/useSvgId';

const LIGHT_PALETTE = {
  horizon: '#28664A',
  sun: '#F3C969',
  glow: '#C9E08A',
  farHill: '#35775A',
  middleHill: '#296748',
  nearHill: '#1E5438',
  backFrond: '#4B8F63',
  middleFrond: '#143D29',
  frontFrond: '#0D2B1D',
};
const DARK_PALETTE: typeof LIGHT_PALETTE = {
  horizon: '#17402E',
  sun: '#EBC677',
  glow: '#9CC48A',
  farHill: '#22543E',
  middleHill: '#1A4531',
  nearHill: '#133625',
  backFrond: '#3E7A55',
  middleFrond: '#0B2317',
  frontFrond: '#06150E',
};

/** The size at which the scene is drawn at scale 1. A smaller canvas scales it down. */
const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 290;

interface LandscapeProps extends IllustrationProps {
  width: number;
  height: number;
  /** The x coordinate of the tallest frond. The sun is to its left. */
  sceneX: number;
}

/** Hills, sun and bracken, anchored at the bottom. The left side stays dark for white text. */
export const Landscape = memo(function Landscape({
  width,
  height,
  sceneX,
  label,
}: LandscapeProps): ReactElement {
  const { isDark, colors } = useTheme();
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const skyId = useSvgId();
  const scale = Math.min(1, width / SCENE_WIDTH, height / SCENE_HEIGHT);
  return (
    <Canvas width={width} height={height} viewBox={`0 0 ${width} ${height}`} label={label}>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.hero} />
          <Stop offset="0.85" stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${skyId})`} />
      <G transform={`translate(${sceneX} ${height}) scale(${scale})`}>
        <Circle cx={-70} cy={-152} r={88} fill={palette.glow} opacity={0.05} />
        <Circle cx={-70} cy={-152} r={60} fill={palette.glow} opacity={0.09} />
        <Circle cx={-70} cy={-152} r={36} fill={palette.sun} />
        <Path
          d="M-330 -40C-230 -48 -190 -104 -130 -116C-90 -124 -50 -112 0 -142C90 -190 260 -70 420 -40V0H-330Z"
          fill={palette.farHill}
        />
        <Path
          d="M-3000 -30H-1400C-700 -30 -480 -86 -330 -66C-220 -50 -130 -74 0 -104C170 -140 400 -50 900 -70L3000 -30V0H-3000Z"
          fill={palette.middleHill}
        />
        <Frond x={-72} y={-18} length={104} lean={-30} color={palette.backFrond} />
        <Path
          d="M-3000 -24H-1400C-600 -20 -420 -56 -280 -40C-180 -30 -90 -42 0 -60C150 -88 420 -30 900 -40L3000 -24V0H-3000Z"
          fill={palette.nearHill}
        />
        <Frond x={-44} y={18} length={130} lean={-42} color={palette.middleFrond} />
        <Frond x={2} y={20} length={216} lean={-6} color={palette.frontFrond} />
      </G>
    </Canvas>
  );
});
