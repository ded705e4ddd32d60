export interface Note {
  title: string;
  text: string;
}

/** Keep these true: change them together with anything that sends data off the phone. */
export const PRIVACY_NOTES: Note[] = [
  {
    title: 'No account, no ads',
    text: 'Campus Helper has no sign-in and no analytics of its own.',
  },
  {
    title: 'Your diary',
    text: 'Your diary, goals and favorites are stored on this phone and never sent to the campus server. They are part of your phone’s own backup, such as iCloud or Google, if that is on, and of any file that you export.',
  },
  {
    title: 'Your location',
    text: 'It is used only while the app is open. For directions, your start and destination go to the campus server, which does not keep them.',
  },
  {
    title: 'Your connection',
    text: 'Like any website, the campus server sees your network address and which parts of the map you load. Pictures in the feed come from the sites that posted them. The map view is provided by Apple or Google, under their privacy policies.',
  },
];

export const CREDITS: Note[] = [
  {
    title: 'Map and directions',
    text: '© OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).',
  },
  {
    title: 'Weather',
    text: 'WeatherBug or the National Weather Service, as named under each forecast. Alerts come from the National Weather Service.',
  },
  { title: 'Feed', text: 'Posts belong to their authors, and come from X or from their own news feeds.' },
  { title: 'Type and icons', text: 'Inter by Rasmus Andersson (SIL Open Font License) and Lucide (ISC License).' },
];
