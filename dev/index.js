import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { bundleStore } from './adapters/bundleStore';
import { camera } from './adapters/camera';
import { openDatabase } from './adapters/database';
import { httpClient } from './adapters/httpClient';
import { textRecognizer } from './adapters/textRecognizer';
import { devTools } from './devTools';
import DesktopFrame from './panel/DesktopFrame';
import DevToolsSheet from './panel/DevToolsSheet';

const adapters = {
  analytics: { track: (event, props) => console.info('[analytics]', event, props) },
  bundleStore,
  camera,
  httpClient,
  openDatabase,
  textRecognizer,
};

const isInDesktopFrame = window.frameElement !== null;
if (isInDesktopFrame) window.devTools = devTools;

const Preview = () => (
  <>
    <App adapters={adapters} />
    {!isInDesktopFrame && <DevToolsSheet />}
  </>
);

// Only one document can hold the SQLite file, so a change of layout reloads the page to release it.
const desktopQuery = window.matchMedia('(min-width: 960px) and (min-height: 560px)');
desktopQuery.addEventListener('change', () => window.location.reload());

registerRootComponent(desktopQuery.matches ? DesktopFrame : Preview);
