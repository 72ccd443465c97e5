import { z } from 'zod';
import { parseSourceContent, type SourceKind } from './source-content';

/**
 * Decides what is painted while a source's page cannot render.
 * - `overlay`: its last frame.
 * - `alert`: the scene without it.
 * - `cover`: its last frame, and no camera while it has none.
 */
export const sourceRoleSchema = z.enum(['overlay', 'alert', 'cover']);

export type SourceRole = z.infer<typeof sourceRoleSchema>;

const ALERT_KEYWORD = /alert/i;
/** This service has one form of address for alerts, widgets and whole scenes. */
const AMBIGUOUS_URL = /^https?:\/\/(www\.)?streamelements\.com\/overlay\//i;

interface RoleEvidence {
  kind: SourceKind;
  name: string;
  /** The URL or HTML as typed. */
  page: string;
}

/** The role that the form shows until the user chooses one. Undefined if the user must choose. */
export function getDefaultRole({ kind, name, page }: RoleEvidence): SourceRole | undefined {
  if (kind !== 'page') return 'overlay';
  const content = parseSourceContent(page);
  const urlWithoutQuery = ('url' in content && content.url?.replace(/[?#].*/, '')) || '';
  if (ALERT_KEYWORD.test(name) || ALERT_KEYWORD.test(urlWithoutQuery)) return 'alert';
  return AMBIGUOUS_URL.test(urlWithoutQuery) ? undefined : 'overlay';
}
