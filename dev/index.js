import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { bundleStore } from './adapters/bundleStore';
import { camera } from './adapters/camera';
import { openDatabase } from './adapters/database';
import { httpClient } from './adapters/httpClient';
import { textRecognizer } from './adapters/textRecognizer';
import { IS_IN_DESKTOP_FRAME } from './devStore';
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

if (IS_IN_DESKTOP_FRAME) window.devTools = devTools;

const Preview = () => (
  <>
    <App adapters={adapters} />
    {!IS_IN_DESKTOP_FRAME && <DevToolsSheet />}
  </>
);

// Only one document can hold the SQLite file, so a change of layout reloads the page to release it.
const desktopQuery = window.matchMedia('(min-width: 960px) and (min-height: 560px)');
desktopQuery.addEventListener('change', () => window.location.reload());

registerRootComponent(desktopQuery.matches ? DesktopFrame : Preview);
