import type { Runtime } from '../../src/runtime/runtime';

export function listNoticeCodes({ notices }: Runtime) {
  return notices.getState().map(({ code }) => code);
}

export function listNoticeTexts({ notices }: Runtime) {
  return notices.getState().map(({ text }) => text);
}
