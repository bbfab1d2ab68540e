import Ionicons from '@expo/vector-icons/Ionicons';
import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { App } from '../../App';
import { DialogHost } from '../../dev/fakes/DialogHost';
import type { AppServices } from '../../services/createServices';
import type { TestPhone } from './createTestPhone';
import { launchSignedIn, type LaunchOptions } from './launchServices';

notifyManager.setNotifyFunction((notify) => act(notify));

// The ScrollView mock has no native tag, which Reanimated needs to observe the scroll offset.
ScrollView.prototype.getScrollableNode = () => 1;

/** A render can start a query whose result causes another render, so the work takes rounds. */
const FLUSH_ROUND_COUNT = 4;

/** Advances the fake timers, then renders everything that became due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Runs an action that changes the app's state from outside React, then renders its result. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await advanceTime(0);
}

export async function mountApp(phone: TestPhone, services: AppServices): Promise<void> {
  await Ionicons.loadFont();
  render(
    <>
      <App services={services} />
      <DialogHost dialogs={phone.dialogs} />
    </>,
  );
  await advanceTime(0);
}

/** Renders the app on Home, for a user who has signed in and completed Onboarding. */
export async function renderApp(options?: LaunchOptions) {
  const app = await launchSignedIn(options);
  await mountApp(app.phone, app.services);
  return app;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

export function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  return advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId('confirmation-dialog')).getByRole('button', { name }));
  return advanceTime(0);
}

export function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return advanceTime(0);
}
