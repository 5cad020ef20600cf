import { useContext } from 'react';
import { useColorScheme } from 'react-native';
import { ColorSchemeContext } from '../context/ColorSchemeContext';
import { THEME_COLORS } from '../theme/colors';

export const useThemeColors = () => {
  const systemScheme = useColorScheme();
  const scheme = useContext(ColorSchemeContext) ?? systemScheme;
  return scheme === 'light' ? THEME_COLORS.light : THEME_COLORS.dark;
};
