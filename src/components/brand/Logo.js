import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';

/** The letter F, laid as three courses of stones. assets/logo.svg has the same shapes. */
export function Logo({ size = 44 }) {
  const { brand } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={20} fill={brand.navy} />
      <Rect x={15} y={15} width={12} height={10} rx={4} fill={brand.text} />
      <Rect x={29} y={15} width={21} height={10} rx={4} fill={brand.text} />
      <Rect x={15} y={27} width={16} height={10} rx={4} fill={brand.lightStone} />
      <Rect x={33} y={27} width={10} height={10} rx={5} fill={brand.sun} />
      <Rect x={15} y={39} width={12} height={10} rx={4} fill={brand.lightStone} />
    </Svg>
  );
}
