export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
