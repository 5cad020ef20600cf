import { StyleSheet, View } from 'react-native';
import { centerBoxAt, getBoxCenter } from '../../src/domain/scan/textLines';
import { SCENE_SIZE } from '../samples/sceneLayout.mjs';
import { getBoxStyle, SCENE_COLORS, SCENE_FONT_FAMILY } from './sceneStyle';

const GLARE_SIZE = { width: 84, height: 52 };

/** Draws each `{ text, box, color, isBlurred }` line in its box, and a reflection over `glareLine`. */
const SceneText = ({ lines, glareLine }) => (
  <View aria-hidden style={styles.layer}>
    <svg {...SCENE_SIZE} fontFamily={SCENE_FONT_FAMILY} textAnchor="middle" textRendering="geometricPrecision">
      {lines.map(({ text, box, color = SCENE_COLORS.text, isBlurred }, index) => (
        <text
          key={index}
          {...getBoxCenter(box)}
          dominantBaseline="central"
          fontSize={box.height}
          fill={color}
          filter={isBlurred ? 'blur(1.5px)' : undefined}
        >
          {text}
        </text>
      ))}
    </svg>
    {glareLine && <View style={[styles.glare, getBoxStyle(centerBoxAt(GLARE_SIZE, getBoxCenter(glareLine.box)))]} />}
  </View>
);

export default SceneText;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  glare: { backgroundImage: SCENE_COLORS.glare, transform: [{ rotate: '-20deg' }] },
});
