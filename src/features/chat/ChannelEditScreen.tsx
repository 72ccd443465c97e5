import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createFormResolver } from '../../lib/parsing/form-resolver';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { Section } from '../../ui/Section';
import { createChannelFormSchema, parseChannelText } from './channels/channel-form';
import { ChatContext } from './context';
import { PLATFORM_NAMES, PLATFORMS } from './events/chat-events';
import { getLookupUrl } from './kick/channel-lookup';

const PLATFORM_CHOICES = PLATFORMS.map((value) => ({ value, label: PLATFORM_NAMES[value] }));

export function ChannelEditScreen(): ReactElement {
  const { chat, showToast } = useRequiredContext(ChatContext);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { channels } = chat.channels.getState();
  const channel = channels.find((candidate) => candidate.id === id);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createFormResolver(createChannelFormSchema(channels.filter((other) => other !== channel))),
    defaultValues: {
      platform: channel?.platform ?? 'twitch',
      name: channel?.name ?? '',
      chatroomId: channel?.kickIds?.chatroomId ?? '',
    },
  });
  const [platform, nameText] = useWatch({ control, name: ['platform', 'name'] });
  const parsedText = parseChannelText(nameText, platform);
  const address = 'error' in parsedText ? undefined : parsedText;
  const saveChannel = handleSubmit((input) => chat.channels.saveChannel(input, channel?.id));

  // A pasted link decides the platform.
  const linkedPlatform = address?.platform ?? platform;
  useEffect(() => {
    if (linkedPlatform !== platform) setValue('platform', linkedPlatform);
  }, [linkedPlatform, platform, setValue]);

  function openLookupPage(): void {
    if (address) openURL(getLookupUrl(address.name)).catch(() => showToast('Could not open the browser.'));
  }

  return (
    <FormScreen
      title={channel ? 'Edit channel' : 'New channel'}
      hasChanges={formState.isDirty}
      isSaving={formState.isSubmitting}
      isDone={formState.isSubmitSuccessful}
      onSave={saveChannel}
    >
      <Section>
        <ChoiceField
          label="Platform"
          choices={PLATFORM_CHOICES}
          value={platform}
          onChange={(value) =>
            setValue('platform', value, { shouldDirty: true, shouldValidate: formState.isSubmitted })
          }
        />
        <FormTextField
          control={control}
          name="name"
          label="Channel"
          placeholder="Name or link"
          returnKeyType="done"
          onSubmitEditing={() => saveChannel()}
        />
      </Section>
      {platform === 'kick' && (
        <Section title="If Kick blocks the look-up">
          <FormTextField
            control={control}
            name="chatroomId"
            label="Chatroom ID"
            hint="Open the look-up page, copy all of its text and paste it here."
            placeholder="Automatic"
          />
          <Button
            label="Open the look-up page"
            icon={ExternalLink}
            disabled={!address}
            onPress={openLookupPage}
          />
        </Section>
      )}
    </FormScreen>
  );
}
