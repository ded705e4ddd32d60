import { vars } from 'nativewind';
import { createContext, use, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { COLORS, type Colors, type ColorSchemeName } from './tokens';

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

const ColorSchemeContext = createContext<ColorSchemeName>('light');

/** Sets the colors of the classes and hooks below it. */
export function Theme({ scheme, children }: PropsWithChildren<{ scheme: ColorSchemeName }>) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useColorSchemeName(): ColorSchemeName {
  return use(ColorSchemeContext);
}

/** For props that take a color value. Views use the classes, such as `bg-surface`. */
export function useColors(): Colors {
  return COLORS[useColorSchemeName()];
}
