import { buildCore } from '../../../dev/core/build';
import { exportDevBuild } from '../../../dev/server/exported-build';
import { checkPrerequisites } from '../../../dev/server/prerequisites';

/** Builds what is stale. */
export default async function prepareBuilds(): Promise<void> {
  await checkPrerequisites();
  await Promise.all([buildCore(), exportDevBuild()]);
}
