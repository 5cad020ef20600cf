import { act, renderHook } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { nativeCamera } from '../mocks/nativeCamera';
import { camera } from './cameraHarness';

const renderAndRequestPermission = async (nativeStatusAfterRequest) => {
  nativeCamera.permissionStatusAfterRequest = nativeStatusAfterRequest;
  const { result } = renderHook(camera.usePermission);
  await act(() => result.current.requestPermission());
  return result;
};

const returnToForeground = () => {
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleAppStateChange('active'));
};

describe('usePermission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps the native status %s to %s', (nativeStatus, expectedStatus) => {
    nativeCamera.permissionStatus = nativeStatus;

    const { result } = renderHook(camera.usePermission);

    expect(result.current.status).toBe(expectedStatus);
  });

  it('reports granted after an accepted request', async () => {
    const result = await renderAndRequestPermission('authorized');

    expect(result.current.status).toBe('granted');
  });

  it('reports denied after a first denial on Android, whose native status stays not-determined', async () => {
    const result = await renderAndRequestPermission('not-determined');

    expect(result.current.status).toBe('denied');
  });

  it('stays denied on return from system settings with no change', async () => {
    const result = await renderAndRequestPermission('not-determined');

    returnToForeground();

    expect(result.current.status).toBe('denied');
  });

  it('reports a grant on return from system settings', async () => {
    const result = await renderAndRequestPermission('denied');

    nativeCamera.permissionStatus = 'authorized';
    returnToForeground();

    expect(result.current.status).toBe('granted');
  });
});

describe('openSettings', () => {
  it("opens the app's page in system settings", () => {
    camera.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
