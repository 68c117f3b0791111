import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import type { GreetingDraft, GreetingTarget } from '../../api/greetings';
import { useSaveGreeting } from '../../hooks/greetings';
import { useServices } from '../../services/context';
import { createThemedStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button, FieldError, Icon, showToast } from '../ui';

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
    <>
      {error && (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size={20} color="danger" />
          <View style={styles.errorMessage}>
            <FieldError message={getErrorMessage(error)} />
          </View>
        </View>
      )}
      <Button
        label={t('save')}
        disabled={draft === null}
        loading={isPending}
        onPress={() => draft && saveDraft(draft)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.dangerTint,
  },
  errorMessage: { flex: 1 },
}));
