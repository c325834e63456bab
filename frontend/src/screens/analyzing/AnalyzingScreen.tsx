import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button } from '@/components/base';
import { Screen } from '@/components/layout';
import type { MainScreenProps } from '@/navigation/types';
import { useAnalysisStore, usePageStore } from '@/store/scanFlow';

import { AnalysisError } from './AnalysisError';
import { AnalysisProgress } from './AnalysisProgress';

export function AnalyzingScreen({ navigation }: MainScreenProps<'Analyzing'>) {
  const { analysis, input, isCancelling, retryAnalysis, cancelAnalysis } = useAnalysisStore(
    (state) => state
  );
  const clearPages = usePageStore((state) => state.clearPages);
  const isFocused = useIsFocused();

  // The system's Back action cancels, so that no scan counts unseen.
  usePreventRemove(analysis.status === 'running', () => void cancelAnalysis());

  useEffect(() => {
    if (!isFocused) return;
    if (analysis.status === 'done') {
      // Reusing the key keeps the tabs mounted.
      const tabsRoute = { key: navigation.getState().routes[0]?.key, name: 'Tabs' } as const;
      navigation.reset({
        routes: [tabsRoute, { name: 'Results', params: { scanId: analysis.scanId } }],
      });
    } else if (analysis.status === 'cancelled') {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else if (analysis.status === 'failed' && analysis.failure.code === 'limit_reached') {
      navigation.replace('Paywall');
    }
  }, [analysis, isFocused, navigation]);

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
      {analysis.status === 'running' && input && (
        <AnalysisProgress input={input} progress={analysis.progress} />
      )}
      {analysis.status === 'failed' && analysis.failure.code !== 'limit_reached' && (
        <AnalysisError
          failure={analysis.failure}
          onRetry={() => void retryAnalysis()}
          onTakePhotos={openCamera}
          onEditLink={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
