import type { WeatherIconCode } from '@campus-helper/core/api/weather';

interface IconGroup {
  iconCode: WeatherIconCode;
  condition: string;
  /** WeatherBug's icon numbers: single values and inclusive ranges, separated by spaces. */
  numbers: string;
}

const ICON_GROUPS: IconGroup[] = [
  { iconCode: 'clear', condition: 'Clear', numbers: '0 7 17 31' },
  { iconCode: 'clear', condition: 'Mostly clear', numbers: '26 35 70' },
  { iconCode: 'partly-cloudy', condition: 'Partly cloudy', numbers: '2-4 16 66-67 71-72' },
  { iconCode: 'cloudy', condition: 'Mostly cloudy', numbers: '24 34 68 73' },
  { iconCode: 'cloudy', condition: 'Cloudy', numbers: '1 13' },
  { iconCode: 'cold', condition: 'Cold', numbers: '69 74' },
  { iconCode: 'hot', condition: 'Hot', numbers: '64-65 75 184' },
  { iconCode: 'wind', condition: 'Windy', numbers: '50 158' },
  { iconCode: 'haze', condition: 'Hazy', numbers: '23 33' },
  { iconCode: 'fog', condition: 'Fog', numbers: '51 159' },
  { iconCode: 'drizzle', condition: 'Drizzle', numbers: '58-59 132-134 156 162 165 167 170 173 239-241' },
  {
    iconCode: 'rain',
    condition: 'Rain',
    numbers: `5 14-15 20 38 41-42 45 52 63 81-83 87-89 108-110 114-116 139 141 148 150 163 182 188-190 194-196
      215-217 221-223 251-266`,
  },
  {
    iconCode: 'snow',
    condition: 'Snow',
    numbers: `8-9 11-12 19 27 29 32 39-40 43-44 54-55 62 78-80 84-86 96-98 102-104 111-113 117-119 126-128 138 140
      144 146 149 151 154 160 176-179 185-187 191-193 203-205 209-211 218-220 224-226 233-235 245-247 267-282`,
  },
  {
    iconCode: 'sleet',
    condition: 'Wintry mix',
    numbers: `21 25 28 36 46-49 56-57 60-61 90-92 99-101 120-125 129-131 135-137 142 145 152-153 155 157 161 164 166
      168-169 171-172 174-175 181 197-199 206-208 227-232 236-238 242-244 248-250`,
  },
  {
    iconCode: 'thunderstorm',
    condition: 'Thunderstorms',
    numbers: '6 18 22 30 53 93-95 105-107 143 147 180 183 200-202 212-214',
  },
];

export function describeWeatherBugIcon(iconNumber: number | null): {
  iconCode: WeatherIconCode;
  condition: string | null;
} {
  const group = iconNumber === null ? undefined : ICON_GROUPS.find((group) => includesNumber(group, iconNumber));
  return { iconCode: group?.iconCode ?? 'unknown', condition: group?.condition ?? null };
}

function includesNumber(group: IconGroup, iconNumber: number): boolean {
  return group.numbers.split(/\s+/).some((range) => {
    const [first, last = first] = range.split('-');
    return Number(first) <= iconNumber && iconNumber <= Number(last);
  });
}
