import FileX from '@lucide/icons/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Page } from '@/components/kit/Page';
import { Words } from '@/components/typography/Words';
import { CANNOT_OPEN, FAULT_CAUSES, type OpenedFile } from '@/engine/sharing/sessionFile';
import { openSharedFile } from '@/store/receiving';
import type { ScreenProps } from '@/types/routes';
import { OpenSharedButton } from './OpenSharedButton';
import { ReceivedPreview } from './ReceivedPreview';

function SharedFile({ navigation, route: { params } }: ScreenProps<'SharedSession'>): ReactElement {
  const [opened, setOpened] = useState<OpenedFile>();
  useEffect(() => void openSharedFile(params.uri).then(setOpened), [params.uri]);

  if (opened && 'shared' in opened) {
    return (
      <ReceivedPreview
        received={opened}
        onSaved={({ teamId, id }) => navigation.replace('Session', { teamId, sessionId: id })}
      />
    );
  }
  return (
    <Page title="Shared session">
      {opened ? (
        <View role="alert">
          <BlankSlate glyph={FileX} title={CANNOT_OPEN} text={FAULT_CAUSES[opened.fault]}>
            <OpenSharedButton label="Choose another file" />
          </BlankSlate>
        </View>
      ) : (
        <Words tone="soft">Opening the file…</Words>
      )}
    </Page>
  );
}

/** Another file on the same route starts afresh. */
export function SharedSessionScreen(props: ScreenProps<'SharedSession'>): ReactElement {
  return <SharedFile key={props.route.params.uri} {...props} />;
}
