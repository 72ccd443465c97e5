import { expect, test } from 'vitest';
import { findDirectoryCycles } from './directory-cycles';

test('dependencies that point one way form no cycle', () => {
  const dependencies = [
    { from: 'src/chat/chat.ts', to: 'src/chat/settings.ts' },
    { from: 'src/chat/chat.ts', to: 'src/chat/kick/source.ts' },
    { from: 'src/chat/kick/source.ts', to: 'src/lib/store.ts' },
  ];
  expect(findDirectoryCycles(dependencies)).toEqual([]);
});

test('finds a cycle between a directory and its subdirectory', () => {
  const cycle = [
    { from: 'src/chat/chat.ts', to: 'src/chat/kick/source.ts' },
    { from: 'src/chat/kick/source.ts', to: 'src/chat/events.ts' },
  ];
  expect(findDirectoryCycles(cycle)).toEqual([cycle]);
});

test('finds a cycle between two directories through different subdirectories', () => {
  const cycle = [
    { from: 'src/chat/overlay/layout.ts', to: 'src/cameras/pip/inset.ts' },
    { from: 'src/cameras/lenses/zoom.ts', to: 'src/chat/kick/source.ts' },
  ];
  expect(findDirectoryCycles(cycle)).toEqual([cycle]);
});

test('omits the dependencies that leave a cycle', () => {
  const cycle = [
    { from: 'src/media/muxer.h', to: 'src/srt/packet.h' },
    { from: 'src/srt/caller.h', to: 'src/media/frame.h' },
  ];
  expect(findDirectoryCycles([...cycle, { from: 'src/srt/caller.h', to: 'src/net/clock.h' }])).toEqual([
    cycle,
  ]);
});
