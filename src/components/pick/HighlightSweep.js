import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useThemeColors } from '../../hooks/useThemeColors';

const SWEEP_DURATION_MS = 900;

/** Sweeps once across its parent. Reanimated skips the animation when the system asks for reduced motion. */
const HighlightSweep = () => {
  const colors = useThemeColors();
  const offsetPercent = useSharedValue(-100);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${offsetPercent.get()}%` }] }));

  useEffect(() => {
    offsetPercent.set(withTiming(100, { duration: SWEEP_DURATION_MS }));
  }, [offsetPercent]);

  return (
    <Animated.View style={[styles.sweep, animatedStyle]}>
      <LinearGradient colors={colors.sweepGradient} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
};

export default HighlightSweep;

const styles = StyleSheet.create({
  sweep: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
