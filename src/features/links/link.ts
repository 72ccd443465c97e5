import type { LinkIdentity, LinkMode } from 'stream-engine';
import { LINK_LABELS } from '../../stream/messages';

export interface NamedLink extends LinkIdentity {
  /** Unique among the links. */
  name: string;
}

export interface Link extends NamedLink {
  /** Whether its network or relay is connected, whatever its mode. */
  isAvailable: boolean;
  /** The relay whose hotspot this link uses, if any. */
  hotspotHostId?: string;
}

/** Every phone has these, so they are shown also while they are disconnected. */
export const BUILT_IN_LINKS: NamedLink[] = [
  { id: 'wifi', type: 'wifi', name: LINK_LABELS.wifi },
  { id: 'cellular', type: 'cellular', name: LINK_LABELS.cellular },
];

export const LINK_MODE_CHOICES: { value: LinkMode; label: string }[] = [
  { value: 'on', label: 'On' },
  { value: 'backup', label: 'Backup only' },
  { value: 'off', label: 'Off' },
];

export function isBuiltInLink({ id }: LinkIdentity): boolean {
  return BUILT_IN_LINKS.some((link) => link.id === id);
}

export function isLinkPresent(link: Link): boolean {
  return link.isAvailable || isBuiltInLink(link);
}

/** The links against whose allowances this link's data counts. */
export function listBilledIds({ id, hotspotHostId }: Pick<Link, 'id' | 'hotspotHostId'>): string[] {
  return hotspotHostId ? [id, hotspotHostId] : [id];
}

export function getLinkName(links: NamedLink[], { id, type }: LinkIdentity): string {
  return links.find((link) => link.id === id)?.name ?? LINK_LABELS[type];
}
