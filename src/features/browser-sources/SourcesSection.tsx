import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AddButton } from '../../ui/AddButton';
import { AppText } from '../../ui/AppText';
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
      note="The first source is drawn on top. Their sound is not mixed into the stream, and they hold their last picture while the screen is locked; pocket mode keeps them running."
    >
      {sources.length === 0 && (
        <AppText tone="textMuted">Put alerts, a map or your own HTML over the picture.</AppText>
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
    </Section>
  );
}
