import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { useTrackEvent } from '../../hooks/useTrackEvent';
import { AlertIcon, RefreshIcon } from '../../theme/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

const ErrorFallback = ({ resetErrorBoundary }) => (
  <Screen footer={<Button label="Try again" icon={RefreshIcon} onPress={resetErrorBoundary} />}>
    <EmptyState
      icon={AlertIcon}
      title="Something went wrong"
      message="Your match and history are still on this phone."
    />
  </Screen>
);

/** Catches render errors and failed database reads. */
const AppErrorBoundary = ({ children }) => {
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  const trackEvent = useTrackEvent();

  const handleError = () => {
    SplashScreen.hide();
    trackEvent('app_error', { source: 'render' });
  };

  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onError={handleError} onReset={resetFailedQueries}>
      {children}
    </ErrorBoundary>
  );
};

export default AppErrorBoundary;
