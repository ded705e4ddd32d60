import type { WeatherIconCode } from '@campus-helper/core/api/weather';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';
import type { LucideIcon } from '../../ui/icon';
import type { SunEvent } from './sky';
import { SKY_TEXT_COLORS, SUN_COLOR } from './sky-colors';

type IconName = WeatherIconCode | SunEvent['kind'];

interface IconStyle {
  glyph: LucideIcon;
  color?: string;
}

const ICONS: Record<IconName, IconStyle> = {
  clear: { glyph: Sun, color: SUN_COLOR },
  'partly-cloudy': { glyph: CloudSun },
  cloudy: { glyph: Cloud },
  fog: { glyph: CloudFog },
  haze: { glyph: Haze },
  wind: { glyph: Wind },
  drizzle: { glyph: CloudDrizzle, color: SKY_TEXT_COLORS.precipitation },
  rain: { glyph: CloudRain, color: SKY_TEXT_COLORS.precipitation },
  thunderstorm: { glyph: CloudLightning },
  snow: { glyph: Snowflake },
  sleet: { glyph: CloudHail },
  hot: { glyph: ThermometerSun, color: SUN_COLOR },
  cold: { glyph: ThermometerSnowflake },
  unknown: { glyph: Thermometer },
  sunrise: { glyph: Sunrise, color: SUN_COLOR },
  sunset: { glyph: Sunset, color: SUN_COLOR },
};

const NIGHT_ICONS: Partial<Record<IconName, IconStyle>> = {
  clear: { glyph: Moon },
  'partly-cloudy': { glyph: CloudMoon },
  haze: { glyph: CloudFog },
};

interface WeatherIconProps {
  name: IconName;
  isDaylight?: boolean;
  size?: number;
  strokeWidth?: number;
}

export function WeatherIcon({ name, isDaylight = true, size = 22, strokeWidth = 1.9 }: WeatherIconProps) {
  const { glyph: Glyph, color = SKY_TEXT_COLORS.primary } = isDaylight
    ? ICONS[name]
    : (NIGHT_ICONS[name] ?? ICONS[name]);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
