import { create } from 'zustand';
import { persist } from 'zustand/middleware';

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
  /** `{ tone, message }` for the panel's banner. */
  notice: null,
  isSheetOpen: false,
  isFileDialogOpen: false,
};

export const useDevStore = create(
  persist(() => INITIAL_STATE, { name: 'snappick-dev-tools', partialize: ({ switches }) => ({ switches }) }),
);

export const useSwitch = (name) => useDevStore((state) => state.switches[name]);

export const setSwitch = (name, value) =>
  useDevStore.setState(({ switches }) => ({ switches: { ...switches, [name]: value }, notice: null }));
