import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import App from './App';
import { createHttpClient } from './src/api/client';
import { bundleStore } from './src/native/bundleStore';
import { camera } from './src/native/camera';
import { parseDataHostUrl } from './src/native/dataHostUrl';
import { textRecognizer } from './src/native/textRecognizer';
import { createAnalytics } from './src/services/analytics';

const httpClient = createHttpClient(parseDataHostUrl(process.env.EXPO_PUBLIC_DATA_HOST_URL));

const adapters = {
  analytics: createAnalytics(httpClient),
  bundleStore,
  camera,
  httpClient,
  openDatabase: () => openDatabaseAsync('snappick.db'),
  textRecognizer,
};

const Root = () => <App adapters={adapters} />;

registerRootComponent(Root);
