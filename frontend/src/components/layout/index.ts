export { DiscardChangesDialog } from './DiscardChangesDialog';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScreenTitle } from './ScreenTitle';
export { Section } from './Section';
