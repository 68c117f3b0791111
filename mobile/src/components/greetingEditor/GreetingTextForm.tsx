import { useTranslation } from 'react-i18next';

import { createPreviewSource } from '../../api/audioSources';
import { MAX_GREETING_TEXT_LENGTH, type GreetingKind } from '../../api/greetings';
import type { TextDraft } from '../../hooks/useGreetingDraft';
import { usePlayback, usePlaybackToggle } from '../../hooks/usePlayback';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button, TextField } from '../ui';
import { TextSuggestions } from './TextSuggestions';

interface GreetingTextFormProps {
  kind: GreetingKind;
  draft: TextDraft;
}

export function GreetingTextForm({ kind, draft }: GreetingTextFormProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'text' });
  const playback = usePlayback(createPreviewSource(draft.body));
  const { isLoading, isPlaying, error, togglePlayback } = usePlaybackToggle(playback);
  const { language } = draft.body;
  const lengthError = draft.excessLength > 0 ? t('tooLong', { count: draft.excessLength }) : null;

  return (
    <>
      <TextField
        multiline
        label={t(`${language}.label`)}
        placeholder={t(`${language}.placeholder`)}
        hint={t(`${language}.hint`)}
        value={draft.value}
        onChangeText={draft.setValue}
        characterLimit={MAX_GREETING_TEXT_LENGTH}
        error={error ? getErrorMessage(error) : lengthError}
      />
      <Button
        variant="tinted"
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'stopPreview' : 'preview')}
        loading={isLoading}
        disabled={!draft.isValid}
        onPress={togglePlayback}
      />
      <TextSuggestions kind={kind} draft={draft} />
    </>
  );
}
