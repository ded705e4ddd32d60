import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Screen } from '../../ui/screen';
import { Text, type TextProps } from '../../ui/text';
import { useColorSchemeName } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import type { SkyName } from './sky';
import { SKY_COLORS, SKY_TEXT_COLORS, type SkyColors } from './sky-colors';

const SkyColorsContext = createContext(SKY_COLORS['clear-day'].light);

/** A screen on the gradient of `skyName`. Its children use `SkyText` and `SkyPanel`. */
export function SkyScreen({ skyName, children }: PropsWithChildren<{ skyName: SkyName }>) {
  const colors = SKY_COLORS[skyName][useColorSchemeName()];
  // A tab stays mounted after it loses focus, and the status bar that mounted last sets the style.
  const isFocused = useIsFocused();
  return (
    <SkyColorsContext value={colors}>
      {isFocused && <StatusBar style="light" />}
      <Screen backdrop={<LinearGradient colors={colors.gradient} style={StyleSheet.absoluteFill} />}>{children}</Screen>
    </SkyColorsContext>
  );
}

export function useSkyColors(): SkyColors {
  return use(SkyColorsContext);
}

export function SkyPanel({ radius = 'card', ...props }: ViewProps & { radius?: keyof typeof RADII }) {
  const { panel } = useSkyColors();
  return <View style={{ backgroundColor: panel, borderRadius: RADII[radius], overflow: 'hidden' }} {...props} />;
}

interface SkyTextProps extends Omit<TextProps, 'color' | 'style'> {
  color?: keyof typeof SKY_TEXT_COLORS;
}

export function SkyText({ color = 'primary', ...props }: SkyTextProps) {
  return <Text style={{ color: SKY_TEXT_COLORS[color] }} {...props} />;
}
