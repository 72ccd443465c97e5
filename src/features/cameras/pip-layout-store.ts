import { omitBy } from 'es-toolkit';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import {
  type DocumentDependencies,
  loadDocument,
  type StoredDocument,
} from '../../lib/storage/stored-document';
import { PIP_LAYOUT_DOCUMENT, type PipLayout } from './pip-layout';

/** The layout in effect: the saved one, overridden by the designer's draft. */
export interface PipLayoutStore extends StoredDocument<PipLayout> {
  saved: ReadonlyStore<PipLayout>;
  updateDraft(changes: Partial<PipLayout>): void;
  saveDraft(): Promise<boolean>;
  discardDraft(): void;
}

export async function loadPipLayout(dependencies: DocumentDependencies): Promise<PipLayoutStore> {
  const saved = await loadDocument(dependencies, PIP_LAYOUT_DOCUMENT);
  const draft = createStore<Partial<PipLayout>>(() => ({}));

  /** Removes the changed fields from the draft, so a remote command applies while the designer is open. */
  function update(changes: Partial<PipLayout>): Promise<boolean> {
    const result = saved.update(changes);
    draft.setState((fields) => omitBy(fields, (_value, name) => name in changes), true);
    return result;
  }

  return {
    ...saved,
    ...createDerivedStore(() => ({ ...saved.getState(), ...draft.getState() })),
    saved,
    update,
    updateDraft: (changes) => draft.setState(changes),
    saveDraft: () => update(draft.getState()),
    discardDraft: () => draft.setState({}, true),
  };
}
