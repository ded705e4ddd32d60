import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** X's display requirements ask for its logo on each of its posts. */
export function XLogo() {
  const { text } = useColors();
  return (
    <View aria-hidden>
      <Svg width={18} height={18} viewBox="0 0 24 24" fill="none" stroke={text} strokeWidth={2}>
        <Path d="M3.2 3.2h4.4l13.2 17.6h-4.4zM20.2 2.6l-6.9 7.9M3.4 21.4l7.1-8.1" />
      </Svg>
    </View>
  );
}
