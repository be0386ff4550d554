import { fireEvent, render, screen } from '@testing-library/react-native'
import { Gesture } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'

import { Sheet } from '@/components/ui/Sheet'

import { advanceTime } from '../../support/renderApp'

jest.unmock('@gorhom/bottom-sheet')

const HANDLE_HEIGHT = 30
const CONTENT_HEIGHT = 470
const ANIMATION_DURATION_MS = 3000

const onClose = jest.fn()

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

async function renderSheet() {
  await render(
    <Sheet title="Filters" onClose={onClose}>
      {null}
    </Sheet>,
  )
  await setContainerHeight(844)
}

beforeEach(() => {
  // The test renderer has no native nodes, and BottomSheet warns when its scroll view lacks one.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1)
})

it.each([
  ['still fits', 700, 200],
  ['no longer fits', 390, 8],
])('moves up when its container shrinks and the content %s', async (_name, containerHeight, expectedTop) => {
  await renderSheet()

  await setContainerHeight(containerHeight)

  expect(findViews('jestAnimatedStyle').map(getAnimatedStyle)).toContainEqual(
    expect.objectContaining({ transform: [{ translateY: expectedTop }] }),
  )
})

it('closes when its handle is dragged down', async () => {
  const createPan = Gesture.Pan
  jest.spyOn(Gesture, 'Pan').mockImplementation(() => createPan().withTestId('handle'))
  await renderSheet()

  fireGestureHandler(getByGestureTestId('handle'), [{ translationY: 0 }, { translationY: 450, velocityY: 2000 }])
  await advanceTime(ANIMATION_DURATION_MS)

  expect(onClose).toHaveBeenCalledTimes(1)
})
