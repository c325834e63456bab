import { getVerdictLabel, type Scan } from '@dishvane/core';

import { Button, EmptyState } from '@/components/base';
import { formatDishCount } from '@/components/scan/scanLabels';
import { StaffQuestionButton } from '@/components/staff/StaffQuestionButton';

function getAdvice({ dishes }: Scan): string {
  const uncertainCount = dishes.filter((dish) => getVerdictLabel(dish) === 'Ask staff').length;
  if (uncertainCount === 0)
    return 'Tell the staff what you need, and ask what the kitchen can make.';
  const [verb, pronoun] = uncertainCount === 1 ? ['is', 'it'] : ['are', 'one'];
  return `${formatDishCount(uncertainCount)} ${verb} marked Ask staff. Point at ${pronoun} on the menu and show the staff your question.`;
}

interface NextStepsProps {
  title: string;
  scan: Scan;
  onShowAll: () => void;
}

/** What the diner can do when the menu has no top pick. */
export function NextSteps({ title, scan, onShowAll }: NextStepsProps) {
  return (
    <EmptyState icon="chatbubble-ellipses-outline" title={title} message={getAdvice(scan)}>
      <StaffQuestionButton label="Show the staff" menuLanguage={scan.language} />
      <Button label="See all dishes" variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
