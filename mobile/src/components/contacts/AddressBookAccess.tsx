import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Badge, Footnote, IconTile, ListItem, RowGroup, SectionTitle } from '../ui';

/** The state of the contacts permission, with the action that grants it. */
export function AddressBookAccess() {
  const { t } = useTranslation('contacts');
  const { status, request, openSettings } = usePermission('contacts');

  if (status === undefined) {
    return null;
  }
  const propsByStatus = {
    granted: { trailing: <Badge label={t('access.grantedBadge')} tone="success" /> },
    requestable: { chevron: true, onPress: request },
    denied: { chevron: true, onPress: openSettings },
  };

  return (
    <>
      <SectionTitle title={t('access.section')} />
      <RowGroup>
        <ListItem
          title={t('access.title')}
          subtitle={t(`access.${status}`)}
          leading={
            <IconTile icon="account-box-outline" tone={status === 'denied' ? 'warning' : 'info'} />
          }
          {...propsByStatus[status]}
        />
      </RowGroup>
      <Footnote>{t('permission.privacy')}</Footnote>
    </>
  );
}
