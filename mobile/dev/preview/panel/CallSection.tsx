import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { setTranscriptionFails, simulateCall, type DevState } from './devServer';
import { Section, Toggle } from './fields';

const SCENARIO_LABELS = {
  known: 'Known caller',
  withheld: 'Withheld',
  revealed: 'Withheld, revealed',
  abroad: 'From abroad',
  hang_up: 'Hang-up',
  setup_test: 'Setup test',
};

interface CallSectionProps {
  devState: DevState;
  signedInEmail: string | undefined;
}

export function CallSection({ devState, signedInEmail }: CallSectionProps) {
  const [callerNumber, setCallerNumber] = useState('');
  const call = useMutation({ mutationFn: simulateCall });
  const transcription = useMutation({ mutationFn: setTranscriptionFails });

  function startCall(scenario: string) {
    call.mutate({
      email: signedInEmail,
      scenario,
      caller_number: callerNumber.trim() || undefined,
    });
  }

  return (
    <Section title="Simulate a call" error={call.error ?? transcription.error}>
      <div className="buttons">
        {Object.entries(SCENARIO_LABELS).map(([scenario, label]) => (
          <button
            key={scenario}
            disabled={signedInEmail === undefined || call.isPending}
            onClick={() => startCall(scenario)}
          >
            {label}
          </button>
        ))}
      </div>
      <label>
        Caller number
        <input
          type="tel"
          placeholder="Sample caller"
          value={callerNumber}
          onChange={(event) => setCallerNumber(event.target.value)}
        />
      </label>
      <Toggle
        label="Fail transcription"
        value={devState.transcription_fails}
        onChange={transcription.mutate}
      />
      {call.data && <p>Action for the last call: {call.data}.</p>}
      {devState.transcripts_scripted && (
        <p>Transcripts are scripted. Set SPEECH_MODEL_DIRECTORY to transcribe the audio.</p>
      )}
    </Section>
  );
}
