export const FILL_PARENT = { position: 'absolute', inset: 0 } as const;
