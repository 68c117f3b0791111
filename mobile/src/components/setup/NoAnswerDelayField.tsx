import { useTranslation } from 'react-i18next';

import { useIsOnDelayedNetwork, useNoAnswerDelaySeconds } from '../../hooks/line';
import { setNoAnswerDelay } from '../../store/setup';
import { MAX_NO_ANSWER_DELAY_SECONDS, NO_ANSWER_DELAYS_SECONDS } from '../../utils/forwardingCodes';
import { SegmentedControl, Text } from '../ui';

export function NoAnswerDelayField() {
  const { t } = useTranslation('setup', { keyPrefix: 'codes.delay' });
  const delaySeconds = useNoAnswerDelaySeconds();
  const isOnDelayedNetwork = useIsOnDelayedNetwork();
  const options = NO_ANSWER_DELAYS_SECONDS.map((seconds) => ({
    value: seconds,
    label: t('option', { seconds }),
  }));

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('label')}
      </Text>
      <SegmentedControl
        label={t('label')}
        options={options}
        value={delaySeconds}
        onChange={setNoAnswerDelay}
      />
      {isOnDelayedNetwork && (
        <Text variant="caption" weight="medium" color="warning">
          {t('advice', { seconds: MAX_NO_ANSWER_DELAY_SECONDS })}
        </Text>
      )}
    </>
  );
}
