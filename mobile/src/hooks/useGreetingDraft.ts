import { useState } from 'react';

import {
  MAX_GREETING_TEXT_LENGTH,
  type Greeting,
  type GreetingDraft,
  type GreetingKind,
  type GreetingText,
} from '../api/greetings';
import { usePermission } from './usePermission';
import { useRecorder } from './useRecorder';

export type TextDraft = ReturnType<typeof useTextDraft>;

function useTextDraft(kind: GreetingKind, savedText: string) {
  const [value, setValue] = useState(savedText);
  const body: GreetingText = { tts_text: value.trim(), language: kind === 'foreign' ? 'en' : 'it' };
  // Counts code points, as the server and the field's counter do.
  const excessLength = Math.max(0, [...value].length - MAX_GREETING_TEXT_LENGTH);

  return {
    value,
    setValue,
    body,
    excessLength,
    isValid: body.tts_text !== '' && excessLength === 0,
    isModified: body.tts_text !== '' && body.tts_text !== savedText,
  };
}

/** Holds the recording and the text together, so that switching between them loses neither. */
export function useGreetingDraft(kind: GreetingKind, savedGreeting: Greeting | undefined) {
  const recorder = useRecorder();
  const text = useTextDraft(kind, savedGreeting?.tts_text ?? '');
  const isMicrophoneDenied = usePermission('microphone').status === 'denied';
  const [selectedSource, selectSource] = useState(savedGreeting?.source ?? 'recorded');
  const source = isMicrophoneDenied ? 'synthetic' : selectedSource;

  function getSavableDraft(): GreetingDraft | null {
    if (source === 'recorded') {
      return recorder.recording && { source, recording: recorder.recording };
    }
    return text.isValid && text.isModified ? { source, text: text.body } : null;
  }

  return {
    source,
    selectSource,
    isMicrophoneDenied,
    recorder,
    text,
    savableDraft: getSavableDraft(),
    hasUnsavedChanges: text.isModified || recorder.status !== 'idle' || recorder.recording !== null,
  };
}
