import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import { Fragment, type ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AddButton } from '../../ui/AddButton';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { Divider, Section } from '../../ui/Section';
import { MAX_SOURCE_COUNT } from './browser-sources';
import { BrowserSourcesContext } from './context';
import { SourceItem } from './SourceItem';

const HEAT_WARNING_SOURCE_COUNT = 3;

export function SourcesSection(): ReactElement {
  const sources = useStore(useRequiredContext(BrowserSourcesContext).browserSources);
  return (
    <Section
      title="Browser sources"
      note="The first source is drawn on top. Their sound plays on this phone, so viewers hear it only if the microphone picks it up; Privacy silences it. All but alerts hold their last picture while the screen is locked; pocket mode keeps them running."
    >
      {sources.length === 0 && (
        <AppText tone="textMuted">
          Put alerts, a map, your own HTML, text or an image over the picture.
        </AppText>
      )}
      {[...sources].reverse().map((source, index) => (
        <Fragment key={source.id}>
          <SourceItem source={source} isTop={index === 0} isBottom={index === sources.length - 1} />
          <Divider />
        </Fragment>
      ))}
      {sources.filter(({ enabled }) => enabled).length > HEAT_WARNING_SOURCE_COUNT && (
        <Notice tone="textMuted" text="Each source that is on adds heat and drains the battery." />
      )}
      <AddButton
        label="Add browser source"
        itemCount={sources.length}
        maxItemCount={MAX_SOURCE_COUNT}
        onPress={() => router.navigate('/browser-source')}
      />
      {sources.length < MAX_SOURCE_COUNT && (
        <ButtonRow>
          <Button label="Add text" icon={Type} onPress={() => router.navigate('/browser-source?kind=text')} />
          <Button
            label="Add image"
            icon={ImageIcon}
            onPress={() => router.navigate('/browser-source?kind=image')}
          />
        </ButtonRow>
      )}
    </Section>
  );
}
