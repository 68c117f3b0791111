import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Greeting, GreetingTarget } from '../../api/greetings';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useGreetingDraft } from '../../hooks/useGreetingDraft';
import { usePermission } from '../../hooks/usePermission';
import { DeleteGreetingButton } from '../greetings/DeleteGreetingButton';
import { GreetingRow } from '../greetings/GreetingRow';
import { OfflineBanner } from '../OfflineBanner';
import { Banner, RowGroup, Screen, ScreenHeader, SegmentedControl } from '../ui';
import { GreetingTextForm } from './GreetingTextForm';
import { RecordingCapture } from './RecordingCapture';
import { RecordingReview } from './RecordingReview';
import { SaveGreetingButton } from './SaveGreetingButton';

interface GreetingEditorProps {
  title: string;
  target: GreetingTarget;
  savedGreeting: Greeting | undefined;
}

export function GreetingEditor({ title, target, savedGreeting }: GreetingEditorProps) {
  const { t } = useTranslation(['greetings', 'common']);
  const navigation = useNavigation();
  const { openSettings } = usePermission('microphone');
  const draft = useGreetingDraft(target.kind, savedGreeting);
  const { discardSheet, leaveScreen } = useDiscardConfirmation(draft.hasUnsavedChanges);
  const { recorder, isMicrophoneDenied } = draft;
  const isMicrophoneOpen = recorder.status !== 'idle';

  function renderSource() {
    if (draft.source === 'synthetic') {
      return <GreetingTextForm kind={target.kind} draft={draft.text} />;
    }
    return recorder.recording ? (
      <RecordingReview uri={recorder.recording.uri} recorder={recorder} />
    ) : (
      <RecordingCapture kind={target.kind} recorder={recorder} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          onBack={navigation.goBack}
          actions={
            savedGreeting && (
              <DeleteGreetingButton greeting={savedGreeting} onDeleted={leaveScreen} />
            )
          }
        />
      }
      footer={
        <SaveGreetingButton target={target} draft={draft.savableDraft} onSaved={leaveScreen} />
      }
    >
      <OfflineBanner />
      <SegmentedControl
        label={t('editor.source')}
        options={[
          {
            value: 'recorded',
            label: t('sources.recorded'),
            icon: 'microphone',
            disabled: isMicrophoneDenied,
          },
          {
            value: 'synthetic',
            label: t('sources.synthetic'),
            icon: 'format-text',
            disabled: isMicrophoneOpen,
          },
        ]}
        value={draft.source}
        onChange={draft.selectSource}
      />
      {isMicrophoneDenied && (
        <Banner
          icon="microphone-off"
          message={t('editor.microphoneDenied')}
          action={{ label: t('common:openSettings'), onPress: openSettings }}
        />
      )}
      {renderSource()}
      {savedGreeting && draft.source === 'recorded' && (
        <RowGroup>
          <GreetingRow
            greeting={savedGreeting}
            title={t('editor.current')}
            isPlaybackDisabled={isMicrophoneOpen}
          />
        </RowGroup>
      )}
      {discardSheet}
    </Screen>
  );
}
