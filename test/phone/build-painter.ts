import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../modules/stream-engine/cpp/painter');
const BUILD_DIRECTORY = path.resolve(__dirname, '../../build/painter');

/** Builds an executable of the OpenGL ES painter and returns its path. */
export function buildPainter(target: 'painter_tests' | 'paint_scene') {
  execFileSync('cmake', ['-G', 'Ninja', '-S', SOURCE_DIRECTORY, '-B', BUILD_DIRECTORY]);
  execFileSync('cmake', ['--build', BUILD_DIRECTORY, '--target', target, '-j', '2'], { stdio: 'inherit' });
  return path.join(BUILD_DIRECTORY, target);
}
