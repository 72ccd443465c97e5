import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import which from 'which';
import { PEER_ADDRESSES } from '../environment/moblink-peers';
import { LINK_ADDRESSES } from '../environment/networks';
import { findChromium } from './chromium';

const PACKAGES_BY_PROGRAM = { ffmpeg: 'ffmpeg', 'srt-live-transmit': 'srt-tools (Homebrew: srt)' };

/** Throws an error that names what the backend lacks. The core's build checks its own packages. */
export async function checkPrerequisites(): Promise<void> {
  for (const [program, packageName] of Object.entries(PACKAGES_BY_PROGRAM)) {
    if (!which.sync(program, { nothrow: true })) throw new Error(`Missing system package: ${packageName}`);
  }
  findChromium();
  await Promise.all([...Object.values(LINK_ADDRESSES), ...PEER_ADDRESSES].map(checkLoopbackAddress));
}

/** Linux assigns all of 127.0.0.0/8 to loopback; macOS assigns only 127.0.0.1. */
async function checkLoopbackAddress(address: string): Promise<void> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(0, address), 'listening');
  } catch {
    throw new Error(`Missing loopback address ${address}. On macOS, run: sudo ifconfig lo0 alias ${address}`);
  } finally {
    socket.close();
  }
}
