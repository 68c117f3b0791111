import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockPrefix } from '../../hooks/blockedPrefixes';
import { useDraftRef, useFormField, type DraftRef } from '../../hooks/useFormField';
import { BottomSheet, Button, IconTile, ListItem, RowGroup, showToast, TextField } from '../ui';

function PrefixForm({ draftRef, onBlocked }: { draftRef: DraftRef; onBlocked: () => void }) {
  const { t } = useTranslation(['screening', 'errors']);
  const blockPrefix = useBlockPrefix({ showErrorToast: false });
  const prefixField = useFormField({
    draftRef,
    errorMessages: {
      duplicate_prefix: t('errors:duplicate_prefix'),
      invalid_prefix: t('errors:invalid_prefix'),
      validation_failed: t('errors:invalid_prefix'),
    },
  });

  function submitPrefix() {
    blockPrefix.mutate(prefixField.text, {
      onSuccess: () => {
        prefixField.clearDraft();
        showToast(t('prefixes.success'), 'success');
        onBlocked();
      },
      onError: prefixField.showRequestError,
    });
  }

  return (
    <>
      <TextField
        {...prefixField.props}
        autoFocus
        label={t('addPrefix.label')}
        hint={t('addPrefix.hint')}
        inputMode="tel"
        autoComplete="off"
      />
      <Button
        label={t('addPrefix.confirm')}
        variant="danger"
        loading={blockPrefix.isPending}
        onPress={submitPrefix}
      />
    </>
  );
}

/** The two ways to block a prefix: typing it, or choosing a country. */
export function AddPrefixActions() {
  const { t } = useTranslation('screening');
  const navigation = useNavigation();
  const draftRef = useDraftRef();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <RowGroup>
        <ListItem
          chevron
          title={t('addPrefix.title')}
          leading={<IconTile icon="phone-cancel-outline" size={36} />}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListItem
          chevron
          title={t('countries.title')}
          leading={<IconTile icon="earth-off" tone="info" size={36} />}
          onPress={() => navigation.navigate('CountryPicker')}
        />
      </RowGroup>
      <BottomSheet
        visible={isSheetOpen}
        title={t('addPrefix.title')}
        description={t('addPrefix.description')}
        onClose={closeSheet}
      >
        <PrefixForm draftRef={draftRef} onBlocked={closeSheet} />
      </BottomSheet>
    </>
  );
}
