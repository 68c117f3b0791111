import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createFakeServices, type FakeServices } from '../../../dev/fakes';
import { SheetHost, ToastHost } from '../../components/ui';
import { ServicesProvider } from '../../services/context';

/** Renders `element` inside the providers and hosts that the component kit needs. */
export function renderWithKit(element: ReactElement): FakeServices {
  const services = createFakeServices();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ServicesProvider services={services}>
          <SheetHost>{children}</SheetHost>
          <ToastHost />
        </ServicesProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return services;
}
