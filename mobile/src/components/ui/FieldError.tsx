import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps extends Pick<TextProps, 'align'> {
  message: string;
}

export function FieldError({ message, align }: FieldErrorProps) {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="bodySmall" color="danger" align={align}>
      {message}
    </Text>
  );
}
