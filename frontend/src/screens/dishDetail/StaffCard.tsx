import type { DishSnapshot } from '@dishvane/core';

import { formatMenuName } from '@/components/dish/formatMenuName';
import { StaffQuestion } from '@/components/staff/StaffQuestion';
import { StaffQuestionButton } from '@/components/staff/StaffQuestionButton';

import { DetailCard } from './DetailCard';

export function StaffCard({ snapshot: { dish, language } }: { snapshot: DishSnapshot }) {
  return (
    <DetailCard title="Show the staff" icon="chatbubble-ellipses-outline">
      <StaffQuestion menuLanguage={language} />
      <StaffQuestionButton
        label="Show full screen"
        icon="expand"
        variant="secondary"
        size="small"
        menuLanguage={language}
        dishName={formatMenuName(dish.name)}
      />
    </DetailCard>
  );
}
