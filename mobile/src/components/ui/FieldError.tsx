import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

interface FieldErrorProps extends Pick<TextProps, 'align'> {
  message: string;
}

export function FieldError({ message, align }: FieldErrorProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="bodySmall" color="danger" align={align}>
      {message}
    </Text>
  );
}
