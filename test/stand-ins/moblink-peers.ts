import { createHash } from 'node:crypto';

export const PEER_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';

/** Independent of the app's implementation. */
export function computeReferenceProof(password: string, { salt, challenge }) {
  const hash = (text: string) => createHash('sha256').update(text).digest('base64');
  return hash(hash(password + salt) + challenge);
}

/**
 * Written from each peer's type definitions and its serializer's rules, not captured. Swift escapes slashes,
 * writes UUIDs in upper case and orders keys freely.
 */
export const RELAY_PEERS = [
  {
    peer: 'Moblin',
    formatIdentify: (proof) =>
      `{"identify":{"authentication":"${proof.replaceAll('/', '\\/')}","name":"Spare","id":"${PEER_ID.toUpperCase()}"}}`,
    formatTunnelResponse: (id) =>
      `{"response":{"result":{"ok":{}},"data":{"startTunnel":{"port":50000}},"id":${id}}}`,
    formatStatusResponse: (id) =>
      `{"response":{"data":{"status":{"thermalState":"yellow","batteryPercentage":55}},"id":${id},"result":{"ok":{}}}}`,
    expectedHealth: { batteryPercentage: 55, thermalState: 'yellow' },
  },
  {
    peer: 'the Moblink app',
    formatIdentify: (proof) => `{"identify":{"id":"${PEER_ID}","name":"Spare","authentication":"${proof}"}}`,
    formatTunnelResponse: (id) =>
      `{"response":{"id":${id},"result":{"ok":{}},"data":{"startTunnel":{"port":50000}}}}`,
    formatStatusResponse: (id) =>
      `{"response":{"id":${id},"result":{"ok":{}},"data":{"status":{"batteryPercentage":100,"thermalState":"white"}}}}`,
    expectedHealth: { batteryPercentage: 100, thermalState: 'white' },
  },
  {
    peer: 'moblink-rust',
    formatIdentify: (proof) => `{"identify":{"id":"${PEER_ID}","name":"Spare","authentication":"${proof}"}}`,
    formatTunnelResponse: (id) =>
      `{"response":{"id":${id},"result":{"ok":{}},"data":{"startTunnel":{"port":50000}}}}`,
    formatStatusResponse: (id) => `{"response":{"id":${id},"result":{"ok":{}},"data":{"status":{}}}}`,
    expectedHealth: {},
  },
];

export const STREAMER_PEERS = [
  {
    peer: 'Moblin',
    challenge: { salt: 'c2Fs/dA==', challenge: 'Y2hh+bGw/' },
    hello: '{"hello":{"authentication":{"salt":"c2Fs\\/dA==","challenge":"Y2hh+bGw\\/"},"apiVersion":"0.1"}}',
    tunnelRequest: '{"request":{"data":{"startTunnel":{"port":5000,"address":"srtla.example.com"}},"id":1}}',
    statusRequest: '{"request":{"data":{"status":{}},"id":2}}',
  },
  {
    peer: 'moblink-rust',
    challenge: { salt: 'pQ7x', challenge: 'Zk3m' },
    hello: '{"hello":{"apiVersion":"1.0","authentication":{"challenge":"Zk3m","salt":"pQ7x"}}}',
    tunnelRequest: '{"request":{"id":1,"data":{"startTunnel":{"address":"srtla.example.com","port":5000}}}}',
    statusRequest: '{"request":{"id":2,"data":{"status":{}}}}',
  },
];
