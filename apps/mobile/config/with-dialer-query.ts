import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 11, an app sees the dialer only when its manifest declares the intent that opens it. */
export const withDialerQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { queries } = modConfig.modResults.manifest;
    const intents = queries.flatMap((query) => query.intent ?? []);
    // A prebuild without --clean starts from the manifest of the previous one.
    if (!intents.some((intent) => intent.data?.[0]?.$['android:scheme'] === 'tel')) {
      const action = [{ $: { 'android:name': 'android.intent.action.VIEW' } }];
      queries.push({ intent: [{ action, data: [{ $: { 'android:scheme': 'tel' } }] }] });
    }
    return modConfig;
  });
