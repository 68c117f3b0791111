import { useTranslation } from 'react-i18next';

import type { GreetingKind } from '../../api/greetings';
import { SectionTitle, SelectableCard, Text } from '../ui';
import type { TextDraft } from '../../hooks/useGreetingDraft';

interface TextSuggestionsProps {
  kind: GreetingKind;
  draft: TextDraft;
}

/** Renders nothing once the user has typed, because a suggestion replaces the whole text. */
export function TextSuggestions({ kind, draft }: TextSuggestionsProps) {
  const { t } = useTranslation('greetings');
  const suggestions = t(`suggestions.${kind}`, { returnObjects: true });

  if (draft.isModified && !suggestions.some(({ text }) => text === draft.value)) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('text.suggestions')} />
      {suggestions.map(({ title, text }) => (
        <SelectableCard
          key={title}
          label={`${title}: ${text}`}
          selected={text === draft.value}
          onPress={() => draft.setValue(text)}
        >
          <Text weight="semibold">{title}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {text}
          </Text>
        </SelectableCard>
      ))}
    </>
  );
}
