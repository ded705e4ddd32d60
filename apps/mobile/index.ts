// nanoid needs crypto.getRandomValues, so this polyfill loads first.
import 'react-native-get-random-values';
import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app-root';
import { createNativeAdapters } from './src/native/native-adapters';

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
