export const DISPLAYS = {
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  'large-text': { colorScheme: 'dark', viewport: { width: 320, height: 568 }, textScalePercent: 200 },
  landscape: { colorScheme: 'dark', viewport: { width: 844, height: 390 } },
};
