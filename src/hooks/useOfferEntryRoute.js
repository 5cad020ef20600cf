import { ROUTES } from '../navigation/routes';
import { useCameraPermission } from './useCameraPermission';

/** A player who has denied the camera goes straight to manual selection instead of past the gate every round. */
export const useOfferEntryRoute = () =>
  useCameraPermission().status === 'denied' ? ROUTES.manualOffer : ROUTES.augmentScan;
