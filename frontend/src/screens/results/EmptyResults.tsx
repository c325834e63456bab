import type { Scan } from '@dishvane/core';

import { Button, EmptyState } from '@/components/base';

import { NextSteps } from './NextSteps';
import type { ResultTab } from './resultRows';

interface EmptyResultsProps {
  tab: ResultTab;
  scan: Scan;
  isFiltered: boolean;
  onResetFilter: () => void;
  onShowAll: () => void;
}

export function EmptyResults({
  tab,
  scan,
  isFiltered,
  onResetFilter,
  onShowAll,
}: EmptyResultsProps) {
  if (isFiltered) {
    return (
      <EmptyState icon="options-outline" title="No dishes here match your filter">
        <Button label="Reset filter" variant="secondary" onPress={onResetFilter} />
      </EmptyState>
    );
  }
  switch (tab) {
    case 'all':
      return (
        <EmptyState
          icon="search"
          title="No dish found"
          message="Try an ingredient or a shorter word."
        />
      );
    case 'avoid':
      return (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="Nothing flagged to avoid"
          message="Menus don't list every ingredient, so tell the staff about any allergy."
        />
      );
    case 'topPicks':
      return <NextSteps title="No top pick on this menu" scan={scan} onShowAll={onShowAll} />;
  }
}
