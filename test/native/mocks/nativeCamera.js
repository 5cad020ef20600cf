// Replaces only the native layer, so VisionCamera's own hooks and <Camera> run in the tests.
import { View } from 'react-native';
import { createPhoto, frameConverter, imageRegistry, resetImageRegistry } from './nativeImages';

/** The state of the simulated phone. */
export const nativeCamera = {};

export const resetNativeCamera = () => {
  resetImageRegistry();
  Object.assign(nativeCamera, {
    hasBackCamera: true,
    permissionStatus: 'not-determined',
    permissionStatusAfterRequest: 'authorized',
    orientationBySource: { device: 'up', interface: 'up' },
    isRunning: false,
    configurationCount: 0,
    frameOutputOptions: null,
    capturePhoto: jest.fn(async () => createPhoto()),
    listeners: {},
  });
};

const createSubscriber = (eventName) => (listener) => {
  const { listeners } = nativeCamera;
  listeners[eventName] = listener;
  return { remove: () => delete listeners[eventName] };
};

const session = {
  configure: async (connections) => {
    if (connections.length === 0) return [];
    if (!nativeCamera.hasBackCamera) throw new Error('No CameraDevice exists at position "back"!');
    nativeCamera.configurationCount += 1;
    return [{ dispose: () => {} }];
  },
  start: async () => {
    nativeCamera.isRunning = true;
    nativeCamera.listeners.started?.();
  },
  stop: async () => {
    nativeCamera.isRunning = false;
  },
  addOnStartedListener: createSubscriber('started'),
  addOnErrorListener: createSubscriber('error'),
};

const cameraFactory = {
  get cameraPermissionStatus() {
    return nativeCamera.permissionStatus;
  },
  requestCameraPermission: async () => {
    nativeCamera.permissionStatus = nativeCamera.permissionStatusAfterRequest;
    return nativeCamera.permissionStatus === 'authorized';
  },
  createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener: () => {} }),
  createCameraSession: async () => session,
  createOrientationManager: (source) => ({
    get currentOrientation() {
      return nativeCamera.orientationBySource[source];
    },
    startOrientationUpdates: createSubscriber(`${source}Orientation`),
    stopOrientationUpdates: () => {},
  }),
  createPreviewOutput: () => ({}),
  createPhotoOutput: () => ({ capturePhoto: nativeCamera.capturePhoto, capturePhotoToFile: imageRegistry.writeFile }),
  createFrameOutput: (options) => {
    nativeCamera.frameOutputOptions = options;
    return { thread: {}, setOnFrameDroppedCallback: createSubscriber('frameDropped') };
  },
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
};

const hybridObjectsByName = { CameraFactory: cameraFactory, FrameConverter: frameConverter };

export const nitroModulesMock = {
  NitroModules: { createHybridObject: (name) => hybridObjectsByName[name] },
  getHostComponent: () => View,
  callback: (handler) => handler,
};

export const cameraWorkletsMock = {
  provider: {
    createAsyncRunner: () => {},
    createRuntimeForThread: () => ({ setOnFrameCallback: (_output, onFrame) => createSubscriber('frame')(onFrame) }),
  },
};

/** The library's own mock returns the initial value from `createSynchronizable`, with no accessors. */
export const workletsMock = {
  scheduleOnRN: (handler, ...handlerArguments) => Promise.resolve().then(() => handler(...handlerArguments)),
  createSynchronizable: (initialValue) => {
    let value = initialValue;
    return {
      getBlocking: () => value,
      setBlocking: (nextValue) => {
        value = nextValue;
      },
    };
  },
};
