import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestServices } from '../../../test/testServices';
import { createI18n } from '../../i18n/createI18n';
import { PlatformContext } from '../../platform/PlatformContext';
import { ThemeProvider } from '../theme';
import { DialogProvider, useShowDialog } from './dialogs';
import { OverlayHost } from './Overlay';
import { ToastProvider, useToast } from './toasts';

describe('a toast that is shown while a dialog is open', () => {
  let controls;

  beforeEach(async () => {
    const services = createTestServices();
    const i18n = createI18n('en');
    const wrapper = ({ children }) => (
      <PlatformContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <ThemeProvider colorScheme="light" fontScale={1}>
              <ToastProvider>
                <OverlayHost>
                  <DialogProvider>{children}</DialogProvider>
                </OverlayHost>
              </ToastProvider>
            </ThemeProvider>
          </SafeAreaInsetsContext>
        </I18nextProvider>
      </PlatformContext>
    );
    const { result } = await renderHook(() => ({ showDialog: useShowDialog(), ...useToast() }), { wrapper });
    controls = result.current;
    await act(() => void controls.showDialog({ title: 'Title', message: 'Message', choices: [] }));
    await act(() => controls.showToast({ message: 'Saved' }));
  });

  test('does not cover the dialog', () => {
    expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
  });

  test('appears when the dialog closes', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('appears after the last of several queued dialogs', async () => {
    await act(
      () =>
        void controls.showDialog({ title: 'Next', message: 'Message', choices: [], cancelLabel: 'Later' }),
    );
    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await userEvent.press(screen.getByRole('button', { name: 'Later' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
