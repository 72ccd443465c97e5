import { PASSPHRASE } from './fixtures';

/** Each way in which a first connection fails, with the connection test's step that finds it. */
export const FAILURE_CASES = [
  {
    // Reported against another product: https://github.com/eerimoq/moblin/issues/406
    name: 'a wrong passphrase',
    cause: 'wrongPassphrase',
    step: 'passphrase',
    startServer: async (servers) => ({
      port: (await servers.startListener({ passphrase: PASSPHRASE })).port,
      passphrase: 'anotherPass34',
    }),
  },
  {
    name: 'a wrong passphrase behind an SRTLA receiver',
    cause: 'wrongPassphrase',
    step: 'passphrase',
    startServer: async (servers) => {
      const listener = await servers.startListener({ passphrase: PASSPHRASE });
      return {
        port: (await servers.startReceiver(listener.port)).port,
        bonding: true,
        passphrase: 'anotherPass34',
      };
    },
  },
  {
    name: 'a missing passphrase',
    cause: 'encryptionMismatch',
    step: 'passphrase',
    startServer: async (servers) => ({
      port: (await servers.startListener({ passphrase: PASSPHRASE })).port,
    }),
  },
  {
    name: 'a stream id that MediaMTX refuses',
    cause: 'streamIdRefused',
    step: 'streamId',
    startServer: async (servers) => ({
      port: (await servers.startMediaMtx()).port,
      passphrase: PASSPHRASE,
      streamId: 'publish:unknown',
    }),
  },
  {
    name: 'an unknown host',
    cause: 'unknownHost',
    step: 'lookup',
    // The empty label makes the resolver fail without sending a query.
    startServer: async () => ({ host: 'relay..invalid', port: 5000 }),
  },
  {
    name: 'a silent port',
    cause: 'noResponse',
    step: 'roundTrip',
    startServer: async (servers) => ({ port: (await servers.startSilentServer()).port }),
  },
  {
    name: 'a silent SRTLA port',
    cause: 'noResponse',
    step: 'registration',
    startServer: async (servers) => ({ port: (await servers.startSilentServer()).port, bonding: true }),
  },
  {
    name: 'an SRTLA address that only speaks SRT',
    cause: 'srtlaUnsupported',
    step: 'registration',
    startServer: async (servers) => ({ port: (await servers.startListener()).port, bonding: true }),
  },
  {
    name: 'an SRT address that only speaks SRTLA',
    cause: 'srtlaRequired',
    step: 'roundTrip',
    startServer: async (servers) => ({
      port: (await servers.startReceiver((await servers.startSilentServer()).port)).port,
    }),
  },
  {
    name: 'a full SRTLA receiver',
    cause: 'registrationRefused',
    step: 'registration',
    startServer: async (servers) => {
      const receiver = await servers.startReceiver((await servers.startSilentServer()).port, {
        maxGroupCount: 0,
      });
      return { port: receiver.port, bonding: true };
    },
  },
];
