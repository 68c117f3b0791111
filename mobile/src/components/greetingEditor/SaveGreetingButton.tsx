import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import type { GreetingDraft, GreetingTarget } from '../../api/greetings';
import { useSaveGreeting } from '../../hooks/greetings';
import { useServices } from '../../services/context';
import { createThemedStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button, ErrorBanner, showToast } from '../ui';

interface SaveGreetingButtonProps {
  target: GreetingTarget;
  /** Null disables the button. */
  draft: GreetingDraft | null;
  onSaved: () => void;
}

/** The server's refusal stays on screen until the draft changes. An offline save gets a toast. */
export function SaveGreetingButton({ target, draft, onSaved }: SaveGreetingButtonProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'editor' });
  const styles = useStyles();
  const { haptics } = useServices();
  const { mutate, reset, error, isPending } = useSaveGreeting(target);
  const draftContent = draft?.source === 'synthetic' ? draft.text.tts_text : draft?.recording;

  useEffect(() => reset(), [draftContent, reset]);

  function handleError(saveError: Error) {
    if (hasErrorCode(saveError, 'network_error')) {
      showToast(getErrorMessage(saveError), 'error');
      reset();
    } else {
      haptics.trigger('error');
    }
  }

  function saveDraft(validDraft: GreetingDraft) {
    mutate(validDraft, {
      onSuccess: () => {
        showToast(t('saved'), 'success');
        onSaved();
      },
      onError: handleError,
    });
  }

  return (
    <View style={styles.container}>
      {error && <ErrorBanner message={getErrorMessage(error)} />}
      <Button
        label={t('save')}
        disabled={draft === null}
        loading={isPending}
        onPress={() => draft && saveDraft(draft)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
}));
