// Fast Refresh requires this to be the first import.
import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { PreviewRoot } from './src/preview-root';

registerRootComponent(PreviewRoot);
