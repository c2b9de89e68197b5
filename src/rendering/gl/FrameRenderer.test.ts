import { PerspectiveCamera } from 'three';

import { FrameRenderer } from './FrameRenderer';
import { createFakeExpoGl } from '../../../test/createFakeExpoGl';
import { createSkinFixture } from '../../../test/skinFixtures';
import { EditorScene } from '../editor/EditorScene';
import { ViewerScene } from '../viewer/ViewerScene';

const texture = createSkinFixture();
const frameCallbacks = [];

function createEditorScene() {
  const scene = new EditorScene();
  scene.setDisplayOptions({ model: texture.model, mode: '3d', layer: 'outer', hiddenParts: [] });
  scene.updateTexture(texture.pixels, []);
  return scene;
}

function createViewerScene() {
  const scene = new ViewerScene();
  scene.setSkin(texture, true);
  return scene;
}

function renderFrame(renderer: FrameRenderer) {
  renderer.setActive(true);
  frameCallbacks.pop()(0);
}

// Node has no DOM, and this removes the one global of three's renderer that Hermes lacks.
beforeEach(() => {
  delete globalThis.FinalizationRegistry;
  globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
});

test.each([
  { name: 'editor', createScene: createEditorScene, drawCallCount: 2 },
  { name: 'preview', createScene: createViewerScene, drawCallCount: 6 },
])('three draws the $name in each context of a phone', ({ createScene, drawCallCount }) => {
  const scene = createScene();
  const camera = new PerspectiveCamera().translateZ(100);
  const source = {
    setChangeListener() {},
    prepareFrame: () => ({ scene: scene.root, camera, isAnimating: false }),
    releaseResources: () => scene.releaseResources(),
  };
  const onError = jest.fn();

  for (const { gl, destroyContext } of [createFakeExpoGl(), createFakeExpoGl()]) {
    const renderer = new FrameRenderer(gl, source, onError);
    renderFrame(renderer);
    expect(onError.mock.calls).toEqual([]);
    expect(gl.drawElements).toHaveBeenCalledTimes(drawCallCount);
    expect(gl.texSubImage2D.mock.lastCall.at(-1)).toEqual(texture.pixels);

    // Android refocuses a screen before it replaces the context that it destroyed.
    destroyContext();
    renderFrame(renderer);
    renderer.dispose();
    expect(onError.mock.calls).toEqual([]);
  }
});
