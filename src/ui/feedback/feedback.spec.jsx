import { AccessibilityInfo, Keyboard } from 'react-native'
import { press, screen, startApp, type } from '../../../test/app'

afterEach(() => jest.restoreAllMocks())

test('a question puts the keyboard away, so that its buttons can be reached', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  const app = await startApp({ route: 'QsoEditor', params: {} })
  await type('Callsign', 'W1AW')
  dismiss.mockClear()
  await app.back()
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  expect(dismiss).toHaveBeenCalled()
})

test('a refused save is spoken', async () => {
  await startApp({ route: 'QsoEditor', params: {} })
  await press(/^(Save|Log)/)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Fix the marked fields first.')
})
