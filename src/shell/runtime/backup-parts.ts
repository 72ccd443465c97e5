import { pick } from 'es-toolkit';
import { z } from 'zod';
import { type BackupPart, createSecretPart } from '../../features/backup/parts/backup-part';
import { createChannelsPart } from '../../features/backup/parts/channels-part';
import { createDestinationsPart } from '../../features/backup/parts/destinations-part';
import { createDocumentPart } from '../../features/backup/parts/document-part';
import { createSourcesPart } from '../../features/backup/parts/sources-part';
import type { Chat } from '../../features/chat/chat';
import type { CommandSettings } from '../../features/chat-commands/command-settings';
import type { Moblink } from '../../features/moblink/moblink';
import { pairingSchema } from '../../features/moblink/protocol/pairing';
import { type CardDesign, cardDesignSchema } from '../../features/privacy/card-design';
import type { PrivacyCard } from '../../features/privacy/privacy-card';
import { parsePin } from '../../features/remote/pin';
import type { Remote } from '../../features/remote/remote';
import type { Speech } from '../../features/speech/speech';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { StreamFeatures } from './stream-features';

interface Features extends StreamFeatures {
  chat: Chat;
  chatCommands: StoredDocument<CommandSettings>;
  moblink: Moblink;
  remote: Remote;
  speech: Speech;
}

function createCardPart(card: PrivacyCard): BackupPart {
  const getState = (): CardDesign => pick(card.getState(), ['text', 'image']);
  return createDocumentPart<CardDesign>('privacyCard', 'Privacy card', {
    getState,
    findError: (changes) => cardDesignSchema.partial().safeParse(changes).error?.message,
    update: (changes) => card.saveDesign({ ...getState(), ...changes }),
  });
}

/** An import never turns on a server, and never changes Privacy or Mute. */
export function listBackupParts(features: Features): BackupPart[] {
  const { cameraManager, chat, chatCommands, dataBudget, moblink, pipLayout, remote, settings } = features;
  return [
    createDocumentPart('settings', 'Settings', settings, [
      'activeDestinationId',
      'microphone',
      'remoteEnabled',
      'remoteApprovedAddress',
      'remotePinRef',
    ]),
    createDocumentPart('cameras', 'Cameras', cameraManager.config),
    createDocumentPart('pipLayout', 'PiP layout', pipLayout),
    createDocumentPart('linkPlan', 'Link modes and allowances', dataBudget.storedPlan),
    createDocumentPart('chatSettings', 'Chat style and filters', chat.settings),
    createDocumentPart('chatCommands', 'Who may run chat commands', chatCommands),
    createDocumentPart('speech', 'Speech', features.speech.settings, ['voice', 'bluetoothTypes']),
    createDocumentPart('moblink', 'Moblink', moblink.settings, [
      'deviceId',
      'isServerEnabled',
      'isRelayEnabled',
    ]),
    createCardPart(features.privacyCard),
    createChannelsPart(chat.channels, features.createUuid),
    createSourcesPart(features),
    createDestinationsPart(features),
    createSecretPart({
      key: 'moblinkPassword',
      label: 'the Moblink password',
      schema: z.string().min(1),
      getSecret: moblink.streamer.password.getState,
      ...pick(moblink.streamer.password, ['saveSecret', 'deleteSecret']),
    }),
    createSecretPart({
      key: 'relayPairing',
      label: 'the relay’s pairing',
      schema: pairingSchema,
      getSecret: moblink.relay.pairing.getState,
      saveSecret: moblink.relay.restorePairing,
      deleteSecret: moblink.relay.deletePairing,
    }),
    createSecretPart({
      key: 'remotePin',
      label: 'the remote panel’s PIN',
      schema: z.string().refine(parsePin),
      getSecret: remote.pin.getState,
      saveSecret: remote.pin.savePin,
      deleteSecret: remote.pin.deletePin,
    }),
  ];
}
