import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/base';
import { FullScreenModal, Screen, ScreenHeader } from '@/components/layout';

import { StaffQuestion } from './StaffQuestion';

interface StaffQuestionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  menuLanguage: string;
  /** Shown above the question. Without it, the diner points at a dish on the menu. */
  dishName?: string;
}

/** Opens the question for the staff in a full-screen modal. */
export function StaffQuestionButton({
  menuLanguage,
  dishName,
  ...props
}: StaffQuestionButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeModal = () => setIsOpen(false);
  return (
    <>
      <Button {...props} onPress={() => setIsOpen(true)} />
      <FullScreenModal label="Show the staff" visible={isOpen} onClose={closeModal}>
        <Screen header={<ScreenHeader title={dishName} onClose={closeModal} />}>
          <StaffQuestion menuLanguage={menuLanguage} isEnlarged />
        </Screen>
      </FullScreenModal>
    </>
  );
}
