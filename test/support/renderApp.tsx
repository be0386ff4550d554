import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { App } from '@/App'

import { PASSWORD } from './factories'
import { createServices, type Fixture } from './fixture'

// Redux Toolkit notifies its subscribers on the next animation frame.
const RENDER_DELAY_MS = 100
const SEARCH_DELAY_MS = 300

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs `action` and renders what follows from it. */
export async function runAndRender(action: () => unknown) {
  await act(async () => {
    void action()
    await jest.advanceTimersByTimeAsync(RENDER_DELAY_MS)
  })
  await advanceTime(RENDER_DELAY_MS)
}

export async function renderApp(fixture: Fixture) {
  await render(<App services={createServices(fixture)} />)
  await advanceTime(RENDER_DELAY_MS)
}

export async function restartApp(fixture: Fixture) {
  await screen.unmount()
  await renderApp(fixture)
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'tab', name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }))
  await advanceTime(RENDER_DELAY_MS)
}

export const pressButton = (name: string | RegExp) => pressControl('button', name)

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text)
  }
}

export async function signIn({ email }: { email: string }) {
  await fillFields({ Email: email, Password: PASSWORD })
  await pressButton('Sign in')
  await advanceTime(RENDER_DELAY_MS)
}

export async function enterSearchTerm(label: string, searchTerm: string) {
  await fillFields({ [label]: searchTerm })
  await advanceTime(SEARCH_DELAY_MS)
  await advanceTime(RENDER_DELAY_MS)
}

export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name })

/** Launches the app and opens the fixture's first report. */
export async function openFirstReport(fixture: Fixture) {
  await renderApp(fixture)
  await pressButton(/INC-1001/)
}

export async function openProfile(fixture: Fixture) {
  await renderApp(fixture)
  await pressControl('tab', 'Profile')
}

export async function confirmStaffAccess() {
  await pressControl('checkbox', 'This person is on our staff')
  await pressButton('Yes, give access')
}

export const WINDOW_SIZES = {
  tabletLandscape: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
}

/** The size lasts until the end of the test file. */
export function setWindowSize(size: { width: number; height: number }) {
  return runAndRender(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }))
}
