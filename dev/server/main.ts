import { runDevEnvironment } from './runDevEnvironment';

await runDevEnvironment('Menu photos to try are in dev/sample-menus.');
