import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { useIsFocused } from 'expo-router';
import { AppState } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { WebGLRenderer } from 'three';

import { EditorCanvas } from './EditorCanvas';
import { SkinViewer } from './SkinViewer';
import { createSkinFixture } from '../../test/skinFixtures';

jest.mock('expo-gl', () => ({ GLView: () => null }));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('three', () => ({
  ...jest.requireActual('three'),
  WebGLRenderer: jest.fn(() => ({
    setSize: jest.fn(),
    setClearColor: jest.fn(),
    render: jest.fn(),
    dispose: jest.fn(),
  })),
}));

const texture = createSkinFixture();
const appStateListeners = new Set<() => void>();

function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener());
}

function advanceFrames() {
  act(() => jest.advanceTimersByTime(100));
}

function layOutSurface(testId: string, width = 390) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width, height: 600 } },
  });
}

function createContext() {
  const gl = { drawingBufferWidth: 1170, drawingBufferHeight: 1800, endFrameEXP: jest.fn() };
  act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate(gl));
  advanceFrames();
  return gl;
}

function sendTouches(handlerName: string, ...changedTouches) {
  const [surface] = screen.UNSAFE_getAllByType(GestureDetector);
  surface.props.gesture.handlers[handlerName]({ changedTouches });
}

function renderEditorCanvas() {
  const paintTarget = {
    getTexture: () => texture,
    subscribe: () => () => {},
    getFootprint: () => [],
    beginStroke: jest.fn(),
    extendStroke: jest.fn(),
    commitStroke: jest.fn(),
    cancelStroke: jest.fn(),
  };
  const onUndoGesture = jest.fn();
  render(
    <EditorCanvas
      paintTarget={paintTarget}
      model="classic"
      mode="3d"
      layer="base"
      hiddenParts={[]}
      topInset={0}
      bottomInset={0}
      leftInset={0}
      onUndoGesture={onUndoGesture}
    />,
  );
  layOutSurface('editor-canvas');
  return { paintTarget, onUndoGesture };
}

beforeEach(() => {
  jest.useFakeTimers();
  WebGLRenderer.mockClear();
  useIsFocused.mockReturnValue(true);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setAppState('active');
});

test('a surface without an area has no GL view', () => {
  renderEditorCanvas();
  layOutSurface('editor-canvas', 0);
  expect(screen.UNSAFE_queryByType(GLView)).toBeNull();
});

test('the renderer is created, and redraws, only when the app is active', () => {
  setAppState('inactive');
  renderEditorCanvas();
  const gl = createContext();
  expect(WebGLRenderer).not.toHaveBeenCalled();

  for (const state of ['active', 'background', 'active']) {
    setAppState(state);
    advanceFrames();
  }
  expect(WebGLRenderer).toHaveBeenCalledTimes(1);
  expect(WebGLRenderer.mock.results[0].value.setSize).toHaveBeenCalledWith(1170, 1800, false);
  expect(gl.endFrameEXP).toHaveBeenCalledTimes(2);
});

test('a second context replaces the renderer and its pending frame', () => {
  renderEditorCanvas();
  const firstGl = createContext();
  sendTouches('onTouchesDown', { id: 0, x: 200, y: 250 });
  const secondGl = createContext();
  expect(WebGLRenderer.mock.results[0].value.dispose).toHaveBeenCalledTimes(1);
  expect(firstGl.endFrameEXP).toHaveBeenCalledTimes(1);
  expect(secondGl.endFrameEXP).toHaveBeenCalledTimes(1);
});

test('the touches of a stroke share one frame, and unmounting keeps the stroke', () => {
  const { paintTarget } = renderEditorCanvas();
  const gl = createContext();
  sendTouches('onTouchesDown', { id: 0, x: 200, y: 220 });
  for (const y of [240, 260, 300]) sendTouches('onTouchesMove', { id: 0, x: 200, y });
  advanceFrames();
  expect(paintTarget.beginStroke.mock.calls[0][0].face).toMatchObject({
    bodyPart: 'body',
    side: 'front',
  });
  expect(paintTarget.extendStroke.mock.calls.length).toBeGreaterThan(3);
  expect(gl.endFrameEXP).toHaveBeenCalledTimes(2);

  screen.unmount();
  expect(paintTarget.commitStroke).toHaveBeenCalledTimes(1);
});

test('two touches in one native event make an undo tap', () => {
  const { paintTarget, onUndoGesture } = renderEditorCanvas();
  const touches = [
    { id: 0, x: 200, y: 250 },
    { id: 1, x: 250, y: 250 },
  ];
  sendTouches('onTouchesDown', ...touches);
  sendTouches('onTouchesUp', ...touches);
  expect(paintTarget.cancelStroke).toHaveBeenCalledTimes(1);
  expect(onUndoGesture).toHaveBeenCalledTimes(1);
});

test('an animated preview stops rendering when its screen is covered', () => {
  const createViewer = () => <SkinViewer texture={texture} isOuterVisible poseId="walk" />;
  render(createViewer());
  layOutSurface('preview-canvas');
  const gl = createContext();
  expect(gl.endFrameEXP.mock.calls.length).toBeGreaterThan(2);

  useIsFocused.mockReturnValue(false);
  screen.rerender(createViewer());
  gl.endFrameEXP.mockClear();
  advanceFrames();
  expect(gl.endFrameEXP).not.toHaveBeenCalled();
});
