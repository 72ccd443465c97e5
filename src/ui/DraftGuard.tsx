import { noop, without } from 'es-toolkit';
import { createContext, type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface InvalidDraft {
  label: string;
  error: string;
}

/** Its value registers a draft, and returns the function that unregisters it. */
export const InvalidDraftContext = createContext<(draft: InvalidDraft) => () => void>(() => noop);

/** Asks once, for all its fields, before the screen closes with text that cannot be saved. */
export function DraftGuard({ children }: PropsWithChildren): ReactElement {
  const [drafts, setDrafts] = useState<InvalidDraft[]>([]);
  const registerDraft = useCallback((draft: InvalidDraft) => {
    setDrafts((current) => [...current, draft]);
    return () => setDrafts((current) => without(current, draft));
  }, []);
  return (
    <InvalidDraftContext value={registerDraft}>
      {children}
      <UnsavedChangesGuard
        hasChanges={drafts.length > 0}
        message={drafts.map(({ label, error }) => `${label} cannot be saved. ${error}`).join('\n')}
      />
    </InvalidDraftContext>
  );
}
