import { fireEvent, render, screen } from '@testing-library/react-native'
import { getAnimatedStyle } from 'react-native-reanimated'

import { Sheet } from '@/components/ui/Sheet'

import { advanceTime } from '../../support/renderApp'

jest.unmock('@gorhom/bottom-sheet')

const HANDLE_HEIGHT = 30
const CONTENT_HEIGHT = 470
const ANIMATION_DURATION_MS = 3000

const findViews = (propName: string) => screen.container.queryAll(({ props }) => props[propName] !== undefined)
const buildLayoutEvent = (height: number) => ({ nativeEvent: { layout: { height } } })

/** Jest computes no layout. The last view that measures itself is the handle, and the others fill the container. */
async function setContainerHeight(height: number) {
  const views = findViews('onLayout')
  await fireEvent(views.pop()!, 'layout', buildLayoutEvent(HANDLE_HEIGHT))
  await fireEvent(findViews('onContentSizeChange')[0]!, 'contentSizeChange', 0, CONTENT_HEIGHT)
  for (const view of views.reverse()) await fireEvent(view, 'layout', buildLayoutEvent(height))
  await advanceTime(ANIMATION_DURATION_MS)
}

beforeEach(() => {
  // In Jest a worklet captures the whole react-native module, and Reanimated reads every getter of a plain object.
  Object.setPrototypeOf(jest.requireActual('react-native'), null)
  // BottomSheet warns that its scroll view has no native node.
  jest.mocked(console.warn).mockImplementation(() => {})
})

it.each([
  ['still fits', 700, 200],
  ['no longer fits', 390, 8],
])('moves up when its container shrinks and the content %s', async (_name, containerHeight, expectedTop) => {
  await render(
    <Sheet title="Filters" onClose={jest.fn()}>
      {null}
    </Sheet>,
  )
  await setContainerHeight(844)

  await setContainerHeight(containerHeight)

  expect(findViews('jestAnimatedStyle').map(getAnimatedStyle)).toContainEqual(
    expect.objectContaining({ transform: [{ translateY: expectedTop }] }),
  )
})
