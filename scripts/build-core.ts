import { buildCore } from '../dev/core/build';
import { runMain } from '../dev/run-main';

runMain(buildCore);
