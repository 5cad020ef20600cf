import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** True in the iframe of DesktopFrame, where the panel is always visible and there is no sheet. */
export const IS_IN_DESKTOP_FRAME = window.frameElement !== null;

const INITIAL_STATE = {
  switches: {
    cameraPermission: 'undetermined',
    isCameraMissing: false,
    hasGlare: false,
    hasFourCards: false,
    shouldFailWrites: false,
  },
  hostSwitches: { fault: 'none', hasNewPatch: false },
  /** `{ uri, fileName, width, height }` of the image that replaces the sample in the next scan. */
  screenshot: null,
  notice: null,
  isBusy: false,
  isSheetOpen: false,
  isFileDialogOpen: false,
};

export const useDevStore = create(
  persist(() => INITIAL_STATE, { name: 'snappick-dev-tools', partialize: ({ switches }) => ({ switches }) }),
);

export const useSwitch = (name) => useDevStore((state) => state.switches[name]);

export const setSwitch = (name, value) =>
  useDevStore.setState(({ switches }) => ({ switches: { ...switches, [name]: value }, notice: null }));

/** Shows `{ tone, message }` in the panel, and opens the panel if it is closed. */
export const showNotice = (notice) => useDevStore.setState({ notice, isSheetOpen: !IS_IN_DESKTOP_FRAME });
