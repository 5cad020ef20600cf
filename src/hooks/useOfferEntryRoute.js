import { useAdapters } from '../context/AdaptersContext';
import { ROUTES } from '../navigation/routes';

/** A player who has denied the camera goes straight to manual selection instead of past the gate every round. */
export const useOfferEntryRoute = () => {
  const { camera } = useAdapters();
  return camera.usePermission().status === 'denied' ? ROUTES.manualOffer : ROUTES.augmentScan;
};
