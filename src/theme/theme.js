import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { palettes, typeScale } from './tokens';

export const SchemeContext = createContext('light');

export const useColors = () => palettes[use(SchemeContext)];

/** Makes a hook that gives `build(colors)` as a style sheet, built once per scheme. */
export function makeStyles(build) {
  const sheets = {};
  return function useStyles() {
    const scheme = use(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}

// A browser scales text only if it is in rem, and has no fallback for other scripts unless told.
const forBrowser = ({ fontFamily, fontSize, lineHeight }) => ({
  fontFamily: `${fontFamily}, system-ui, sans-serif`,
  fontSize: `${fontSize / 16}rem`,
  lineHeight: `${lineHeight / 16}rem`,
});

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, style]) => [
      name,
      Platform.OS === 'web' ? forBrowser(style) : style,
    ]),
  ),
);
