import { attemptAsync } from 'es-toolkit';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { showToast } from '../../../ui/toast';
import type { DestinationEditor } from './use-destination-editor';

export function PasteButton({ editor }: { editor: DestinationEditor }): ReactElement {
  async function pasteClipboard(): Promise<void> {
    const [, text] = await attemptAsync(() => getStringAsync());
    if (text) editor.pasteText(text, 'form');
    else showToast('Nothing to paste. Copy the key or address first, and allow pasting.');
  }

  return <Button label="Paste" icon={ClipboardPaste} onPress={pasteClipboard} />;
}
