import { UnavailableScreen } from '@/components/layout/UnavailableScreen';
import type { MainScreenProps } from '@/navigation/types';
import { useScan } from '@/store';

import { ResultsView } from './ResultsView';

export function ResultsScreen({ navigation, route }: MainScreenProps<'Results'>) {
  const result = useScan(route.params.scanId);
  return result.status === 'ready' ? (
    <ResultsView scan={result.scan} canUpdateScores={result.canUpdateScores} />
  ) : (
    <UnavailableScreen
      status={result.status}
      recordName="scan"
      onBack={() => navigation.goBack()}
    />
  );
}
