import { buildSimulator } from './simulate';

export async function setup() {
  await buildSimulator();
}
