import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { startApp } from './src/shell/startApp';

startApp(createNativeAdapters());
