import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppErrorBoundary from './src/components/app/AppErrorBoundary';
import MatchKeepAwake from './src/components/app/MatchKeepAwake';
import StartupGate from './src/components/app/StartupGate';
import { AdaptersContext } from './src/context/AdaptersContext';
import RootNavigator from './src/navigation/RootNavigator';
import { createQueryClient } from './src/queries/queryClient';

SplashScreen.preventAutoHideAsync();

const App = ({ adapters }) => {
  const [queryClient] = useState(createQueryClient);
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <AppErrorBoundary>
            <StartupGate>
              <MatchKeepAwake />
              <RootNavigator />
            </StartupGate>
          </AppErrorBoundary>
        </SafeAreaProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
};

export default App;
