import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const WINDOWS = [
  { x: 92, isLit: true },
  { x: 154, isLit: true },
  { x: 216, isLit: false },
  { x: 278, isLit: true },
  { x: 340, isLit: false },
];

/** A factory skyline whose lower edge curves into the white page. */
export function FactoryIllustration() {
  const far = colors.illustrationFar;
  const near = colors.illustrationNear;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 200"
      preserveAspectRatio="xMidYMax slice"
    >
      <Path d="M0 98h44V72h60v128H0z" fill={far} />
      <Rect x={318} y={10} width={22} height={90} fill={near} opacity={0.7} />
      <Rect x={350} y={40} width={18} height={60} fill={near} opacity={0.7} />
      <Rect x={318} y={22} width={22} height={8} fill={colors.accent} />
      <Path d="M70 200V88l62-36v36l62-36v36l62-36v36h134v112z" fill={near} />
      {WINDOWS.map(({ x, isLit }) => (
        <Rect
          key={x}
          x={x}
          y={104}
          width={24}
          height={16}
          rx={3}
          fill={isLit ? colors.illustrationLight : far}
        />
      ))}
      <Path d="M-1 178q190 34 392-48v72H-1z" fill={colors.card} />
    </Svg>
  );
}
