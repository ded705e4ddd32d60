@tailwind base;
@tailwind components;
@tailwind utilities;

:root {
  --font-scale: var(--text-size, 1);
  -webkit-font-smoothing: antialiased;
}

/* Mirrors maxFontSizeMultiplier, which react-native-web ignores. */
.scale-limited {
  --font-scale: var(--limited-text-size, 1);
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input[dir]:focus {
  outline: none;
}

/* react-native-web paints the thumb of a switch that is on teal, whatever its thumbColor. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
