import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ActionSheet, BottomSheet, ConfirmSheet, showToast, Text } from '../../components/ui';
import { renderWithKit } from './renderWithKit';

afterEach(() => jest.useRealTimers());

function ChainedSheets() {
  const [openSheet, setOpenSheet] = useState<'actions' | 'confirmation' | null>('actions');
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Text>Schermata</Text>
      <ActionSheet
        visible={openSheet === 'actions'}
        title="Azioni"
        actions={[
          { label: 'Elimina', icon: 'delete', onPress: () => setOpenSheet('confirmation') },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'confirmation'}
        title="Confermi?"
        confirmLabel="Sì"
        onConfirm={closeSheet}
        onClose={closeSheet}
      />
    </>
  );
}

describe('a bottom sheet', () => {
  test('hides the screen from screen readers until it closes', () => {
    renderWithKit(<ChainedSheets />);
    expect(screen.queryByText('Schermata')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Chiudi' }));

    expect(screen.getByText('Schermata')).toBeOnTheScreen();
  });

  test('opens in the update that closes another', () => {
    renderWithKit(<ChainedSheets />);

    fireEvent.press(screen.getByRole('button', { name: 'Elimina' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Confermi?');
  });

  test('closes when its owner unmounts', () => {
    renderWithKit(<BottomSheet visible title="Azioni" onClose={jest.fn()} />);

    screen.rerender(<Text>Altra schermata</Text>);

    expect(screen.queryByText('Azioni')).not.toBeOnTheScreen();
  });

  test('consumes the Android back action', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderWithKit(<BottomSheet visible title="Azioni" onClose={onClose} />);
    platform.restore();

    const isConsumed = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a toast', () => {
  test('shows while a sheet is open', () => {
    renderWithKit(<ChainedSheets />);

    act(() => showToast('Salvato'));

    expect(screen.getByRole('alert', { name: 'Salvato' })).toBeOnTheScreen();
  });

  test('disappears after its timeout', () => {
    jest.useFakeTimers();
    renderWithKit(<Text>Schermata</Text>);
    act(() => showToast('Salvato'));

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
