import { fireEvent, screen } from '@testing-library/react-native';

import {
  Avatar,
  Button,
  CodeField,
  PhoneNumberField,
  SwitchRow,
  TextField,
} from '../../components/ui';
import { renderWithKit } from './renderWithKit';

test('a loading button is busy and disabled', () => {
  renderWithKit(<Button label="Salva" loading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Salva', busy: true })).toBeDisabled();
});

test('pressing a switch row reports the opposite value', () => {
  const onValueChange = jest.fn();
  renderWithKit(<SwitchRow title="Notifiche" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Notifiche', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test.each(['123 456', 'Codice: 123-456', '1234567'])(
  'a code field reads "%s" as six digits',
  (text) => {
    const onChangeText = jest.fn();
    renderWithKit(<CodeField label="Codice" value="" onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Codice'), text);

    expect(onChangeText).toHaveBeenCalledWith('123456');
  },
);

test('a text field counts an emoji as one character', () => {
  renderWithKit(<TextField label="Testo" value="Ciao 🙂" characterLimit={500} />);

  expect(screen.getByText('6/500')).toBeOnTheScreen();
});

test.each([
  ['333 555', true],
  ['02 5550', true],
  ['+44 20', false],
  ['0039 333', false],
  ['\u202a+39 333', false],
])(
  'a phone number field with "%s" shows the default country code: %s',
  (value, expectedVisibility) => {
    renderWithKit(<PhoneNumberField label="Numero" value={value} />);

    expect(screen.queryByText('+39') !== null).toBe(expectedVisibility);
  },
);

test.each([
  ['Marco Bianchi', 'MB'],
  ['mamma ❤️', 'M'],
  ['🔧 Émile De Luca', 'ÉD'],
])('the avatar of "%s" shows %s', (name, expectedInitials) => {
  renderWithKit(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
