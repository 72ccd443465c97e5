import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';
import type { ValueWarning } from '../address/address';
import { WARNING_MESSAGES } from '../address/messages';

export function ValueWarningNotice({ warning }: { warning: ValueWarning | undefined }): ReactNode {
  return warning && <Notice tone="warning" text={WARNING_MESSAGES[warning]} />;
}
