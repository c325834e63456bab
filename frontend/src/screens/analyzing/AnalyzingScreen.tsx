import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/base';
import { Screen } from '@/components/layout';
import type { MainScreenProps } from '@/navigation/types';
import { useAnalysisStore, usePageStore } from '@/store';

import { AnalysisError } from './AnalysisError';
import { AnalysisProgress } from './AnalysisProgress';

export function AnalyzingScreen({ navigation }: MainScreenProps<'Analyzing'>) {
  const { analysis, input, isCancelling, retryAnalysis, cancelAnalysis } = useAnalysisStore(
    (state) => state
  );
  const clearPages = usePageStore((state) => state.clearPages);
  const isFocused = useIsFocused();
  const isLimitReached = analysis.status === 'failed' && analysis.failure.code === 'limit_reached';
  const isClosing = isLimitReached || analysis.status === 'done' || analysis.status === 'cancelled';

  // The screen stays visible during its exit transition, so it keeps its last content.
  const [shownAnalysis, setShownAnalysis] = useState(analysis);
  if (!isClosing && analysis !== shownAnalysis) setShownAnalysis(analysis);

  // The system's Back action cancels, so that no scan counts unseen.
  usePreventRemove(analysis.status === 'running', () => void cancelAnalysis());

  useEffect(() => {
    if (!isFocused) return;
    if (analysis.status === 'done') {
      // Keeping the tabs' route with its nested state keeps their screens mounted.
      const tabRoutes = navigation.getState().routes.slice(0, 1);
      const resultsRoute = { name: 'Results', params: { scanId: analysis.scanId } };
      navigation.dispatch({ type: 'RESET', payload: { routes: [...tabRoutes, resultsRoute] } });
    } else if (analysis.status === 'cancelled') {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else if (isLimitReached) {
      navigation.replace('Paywall');
    }
  }, [analysis, isFocused, isLimitReached, navigation]);

  function openCamera(): void {
    clearPages();
    navigation.popTo('ScanMenu');
  }

  return (
    <Screen
      footer={
        <Button
          label="Cancel"
          variant="secondary"
          loading={isCancelling}
          onPress={() => void cancelAnalysis()}
        />
      }
    >
      {shownAnalysis.status === 'running' && input && (
        <AnalysisProgress input={input} progress={shownAnalysis.progress} />
      )}
      {shownAnalysis.status === 'failed' && (
        <AnalysisError
          failure={shownAnalysis.failure}
          onRetry={() => void retryAnalysis()}
          onTakePhotos={openCamera}
          onEditLink={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
