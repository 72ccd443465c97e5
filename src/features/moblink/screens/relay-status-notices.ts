import type { NoticeProps } from '../../../ui/Notice';
import type { RelayStatus } from '../relay/relay';

export const RELAY_STATUS_NOTICES: Record<RelayStatus, NoticeProps> = {
  off: { tone: 'textMuted', text: 'Off. No data is lent.' },
  connecting: { tone: 'textMuted', text: 'Connecting to the streamer.' },
  connected: { tone: 'good', text: 'Connected. Waiting for the stream.' },
  forwarding: { tone: 'good', text: 'Carrying the stream.' },
  unpaired: { tone: 'warning', text: 'The pairing could not be read. Unlock the phone, or pair again.' },
  noLocalNetwork: {
    tone: 'warning',
    text: 'Join the same Wi-Fi or hotspot as the streamer. If its address has changed, pair again.',
  },
  unreachable: { tone: 'warning', text: 'The streamer does not answer. Still trying.' },
  wrongPassword: { tone: 'danger', text: 'The streamer refused the password. Pair again.' },
  noNetwork: { tone: 'warning', text: 'Waiting for mobile data.' },
  cellularDisabled: { tone: 'warning', text: 'Cellular is off under Settings > Links and data.' },
  limitReached: { tone: 'danger', text: 'The monthly allowance is used up. Raise it to go on.' },
  unknownHost: { tone: 'warning', text: 'The streamer’s server was not found. Still trying.' },
  socketError: { tone: 'warning', text: 'The streamer’s server cannot be reached. Still trying.' },
};
