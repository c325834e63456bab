export { Deferred } from './Deferred';
export { DiscardChangesDialog } from './DiscardChangesDialog';
export { FullScreenModal } from './FullScreenModal';
export { getRecycledRowKey, RecycledRow } from './RecycledRow';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScreenTitle } from './ScreenTitle';
export { Section } from './Section';
