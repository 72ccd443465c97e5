import { toast } from 'burnt';
import { Platform } from 'react-native';
import { SAVE_FAILED_MESSAGE } from '../lib/storage/stored-document';

export function showToast(text: string): void {
  // The iOS toast fits one short sentence on each of its two lines; Android's shows only the title.
  const [title = text, ...details] = Platform.OS === 'ios' ? text.split('. ') : [text];
  toast({ title, message: details.join('. ') || undefined, preset: 'none' });
}

export function showSaveError(): void {
  showToast(SAVE_FAILED_MESSAGE);
}

export function showShareError(): void {
  showToast('Could not share. Try again.');
}
