import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Button } from '../../ui/Button';
import { Dialog, type DialogProps } from '../../ui/Dialog';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { maxFontScales } from '../../ui/theme';
import { StreamContext } from './context';
import { useIsStreaming } from './use-is-streaming';

/** A sheet covers the Live screen's Privacy button, so during a stream it has its own, which only hides. */
export function Sheet(props: Omit<DialogProps, 'action' | 'isSheet'>): ReactElement {
  const { commands } = useRequiredContext(StreamContext);
  const isStreaming = useIsStreaming();
  const isPrivate = useStore(commands.controls, (state) => state.isPrivate);

  function enablePrivacy(): void {
    void commands.runCommand({ type: 'setPrivacy', enabled: true, source: { type: 'phone' } });
    props.onClose();
  }

  const actions = (
    <MaxFontScaleContext value={maxFontScales.compact}>
      {isStreaming && !isPrivate && (
        <Button label="Privacy" accessibilityLabel="Turn Privacy on" icon={EyeOff} onPress={enablePrivacy} />
      )}
      <Button label="Close" icon={X} layout="icon" onPress={props.onClose} />
    </MaxFontScaleContext>
  );
  return <Dialog isSheet action={actions} {...props} />;
}
