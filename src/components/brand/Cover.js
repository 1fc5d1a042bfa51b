import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createStyles, useTheme } from '../../theme/index.js';

// The scene is 2400 by 240 units and is cropped from the left, so its subject is at the right edge.
const hills = {
  far: 'M0 240 C700 240 1000 232 1240 186 C1400 154 1500 112 1660 122 C1830 133 1900 176 2060 160 C2150 151 2200 158 2260 150 C2320 142 2360 122 2400 110 V240 Z',
  middle:
    'M0 222 C500 232 1000 226 1400 200 C1700 181 1860 164 2040 172 C2180 178 2300 190 2400 170 V240 H0 Z',
  near: 'M900 240 C1400 236 1700 204 2000 206 C2160 207 2300 216 2400 210 V240 Z',
};

const stones = [
  { x: 2318, y: 178, width: 40 },
  { x: 2362, y: 178, width: 50 },
  { x: 2282, y: 195, width: 52 },
  { x: 2338, y: 195, width: 32 },
  { x: 2374, y: 195, width: 40 },
  { x: 2256, y: 212, width: 38 },
  { x: 2298, y: 212, width: 54 },
  { x: 2356, y: 212, width: 56 },
];

const stars = [
  [1480, 48],
  [1640, 28],
  [1770, 66],
  [2052, 26],
  [2148, 44],
  [2196, 18],
  [2372, 34],
];

function Turbine({ x, y, scale, angle, color }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Path d="M-1 0 H1 L2 52 H-2 Z" />
      {[0, 120, 240].map((rotation) => (
        <Path
          key={rotation}
          d="M-1.8 0 L0 -26 L1.8 0 Z"
          transform={`rotate(${angle + rotation})`}
        />
      ))}
      <Circle r={2.6} />
    </G>
  );
}

const Scene = memo(function Scene() {
  const { brand } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 2400 240" preserveAspectRatio="xMaxYMax slice">
      {stars.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.5} fill={brand.lightStone} opacity={0.55} />
      ))}
      <Circle cx={2280} cy={118} r={88} fill={brand.lightStone} opacity={0.07} />
      <Circle cx={2280} cy={118} r={66} fill={brand.lightStone} opacity={0.12} />
      <Circle cx={2280} cy={118} r={45} fill={brand.sun} />
      <Turbine x={2168} y={110} scale={1} angle={18} color={brand.stone} />
      <Turbine x={2122} y={128} scale={0.68} angle={70} color={brand.stone} />
      <Path d={hills.far} fill={brand.farHill} />
      <Path d={hills.middle} fill={brand.middleHill} />
      <Path d={hills.near} fill={brand.nearHill} />
      {stones.map((stone) => (
        <Rect key={`${stone.x},${stone.y}`} {...stone} height={13} rx={6} fill={brand.stone} />
      ))}
    </Svg>
  );
});

/** A card with the landscape behind its children. `sceneHeight` confines the scene to the bottom. */
export function Cover({ sceneHeight = '100%', style, children }) {
  const { brand } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={[styles.cover, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={brand.navy} />
              <Stop offset="1" stopColor={brand.middleHill} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        <View style={[styles.scene, { height: sceneHeight }]}>
          <Scene />
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ brand, radii }) => ({
  cover: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: brand.navy },
  scene: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
