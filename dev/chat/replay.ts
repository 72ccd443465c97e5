import type { ChatRoom } from './chat-room';

const REPLAY_INTERVAL_MS = 1200;

/** An odd count, so each step reaches both platforms in turn. */
export const REPLAY_STEPS: ((room: ChatRoom) => void)[] = [
  (room) => room.postMessage({ author: 'NightBus', color: '#0000FF', text: 'where are we today?' }),
  (room) =>
    room.postMessage({ author: 'map_nerd', badge: 'moderator', text: 'old town, by the river irlSmile' }),
  (room) => room.postSubscription({ author: 'DumplingFan', months: 7 }),
  (room) =>
    room.postMessage({ author: 'Περίπατος', badge: 'vip', color: '#FF69B4', text: 'τι ωραία θέα 🌇' }),
  (room) => room.postMessage({ author: 'spam_bot', text: 'a moderator is about to ban me' }),
  (room) => room.postMessage({ author: 'Rahhal', color: '#B22222', text: 'مساء الخير من عمّان!' }),
  (room) => room.banUser({ author: 'spam_bot' }),
  (room) => room.postMessage({ author: 'NightBus', text: '!uptime' }),
  (room) => room.postTip({ author: 'FerryFan', amount: 500, text: 'for the next coffee' }),
  (room) => room.postRaid({ author: 'CoastCyclist', viewerCount: 128 }),
  (room) =>
    room.postMessage({
      author: 'LateTrain',
      badge: 'subscriber',
      text: 'no dropped frames in that tunnel irlSmile irlHat irlBolt irlLeaf irlHeart',
    }),
];

/** Plays the steps in a loop, alternating between `rooms`. Returns the function that stops it. */
export function startReplay(rooms: [ChatRoom, ChatRoom]): () => void {
  let stepIndex = 0;
  const timer = setInterval(() => {
    REPLAY_STEPS[stepIndex % REPLAY_STEPS.length]?.(stepIndex % 2 === 0 ? rooms[0] : rooms[1]);
    stepIndex += 1;
  }, REPLAY_INTERVAL_MS);
  return () => clearInterval(timer);
}
