import { expect, type Page } from '@playwright/test';

import { waitForAnimationFrames } from './canvas';

export interface GlStatistics {
  frameCount: number;
  /** `performance.now()` at the first frame of the most recent context. */
  firstFrameTimeMs: number | null;
  maxDrawCallsPerFrame: number;
  textureUploadCount: number;
  /** Calls that make JavaScript wait for the GL thread on a phone. */
  blockingCallCount: number;
  liveContextCount: number;
}

/** From the method table of expo-gl, in `common/EXWebGLMethods*.cpp`. */
const EXPO_GL_PATTERNS = {
  unimplemented:
    /^(renderbufferStorageMultisample|compressedTex.*|.*Sync|get(BufferSubData|Uniform|VertexAttrib|VertexAttribOffset|(FramebufferAttachment|Renderbuffer|Tex|Sync|ActiveUniformBlock)Parameter))$/,
  unimplementedParameter:
    /FRAMEBUFFER_BINDING|^(RENDERBUFFER|TEXTURE|SAMPLER|VERTEX_ARRAY)_BINDING/,
  blocking: /^(get(?!ContextAttributes)|is(?!ContextLost)|readPixels|checkFramebufferStatus)/,
};

/** Runs in the page. */
function instrumentWebGl(patterns: typeof EXPO_GL_PATTERNS) {
  const { prototype } = WebGL2RenderingContext;
  const memberNames = Object.keys(prototype);
  const unimplementedParameters = memberNames
    .filter((name) => patterns.unimplementedParameter.test(name))
    .map((name) => prototype[name]);
  const pixelStoreParameters = [prototype.UNPACK_FLIP_Y_WEBGL, prototype.UNPACK_ALIGNMENT];
  const knownContexts = new WeakSet();
  const contextReferences: WeakRef<WebGL2RenderingContext>[] = [];
  const counters = {
    frameCount: 0,
    firstFrameTimeMs: null,
    maxDrawCallsPerFrame: 0,
    textureUploadCount: 0,
    blockingCallCount: 0,
  };
  let drawCallCount = 0;

  for (const name of memberNames) {
    const method = Object.getOwnPropertyDescriptor(prototype, name).value;
    if (typeof method !== 'function') continue;
    const isUnimplemented = patterns.unimplemented.test(name);
    const isBlocking = patterns.blocking.test(name);
    const isDrawCall = /^draw(Arrays|Elements|RangeElements)/.test(name);
    prototype[name] = function (...args) {
      if (
        isUnimplemented ||
        (name === 'getParameter' && unimplementedParameters.includes(args[0]))
      ) {
        throw new Error(`expo-gl does not implement ${name}(${args[0]})`);
      }
      if (name === 'pixelStorei' && !pixelStoreParameters.includes(args[0])) return;
      if (!knownContexts.has(this)) {
        knownContexts.add(this);
        contextReferences.push(new WeakRef(this));
        counters.firstFrameTimeMs = null;
      }
      if (name === 'clear') {
        counters.frameCount++;
        drawCallCount = 0;
      }
      if (isDrawCall) {
        counters.firstFrameTimeMs ??= performance.now();
        counters.maxDrawCallsPerFrame = Math.max(counters.maxDrawCallsPerFrame, ++drawCallCount);
      }
      if (name === 'texSubImage2D') counters.textureUploadCount++;
      if (isBlocking) counters.blockingCallCount++;
      return method.apply(this, args);
    };
  }

  window.getGlStatistics = () => ({
    ...counters,
    liveContextCount: contextReferences.filter(
      (reference) => reference.deref()?.isContextLost() === false,
    ).length,
  });
}

/** Counts GL work and restricts WebGL to what expo-gl implements. Call before `page.goto`. */
export async function installGlInstrumentation(page: Page) {
  // Arguments of an init script are serialized as JSON, which has no regular expressions.
  const patterns = Object.entries(EXPO_GL_PATTERNS).map(([name, pattern]) => `${name}: ${pattern}`);
  await page.addInitScript(`(${instrumentWebGl})({ ${patterns.join(', ')} })`);
}

export function getGlStatistics(page: Page): Promise<GlStatistics> {
  return page.evaluate(() => window.getGlStatistics());
}

/** Returns the number of GL frames rendered during the next ten animation frames. */
export async function countRenderedFrames(page: Page) {
  const { frameCount } = await getGlStatistics(page);
  await waitForAnimationFrames(page, 10);
  return (await getGlStatistics(page)).frameCount - frameCount;
}

/** Waits until the most recent context has drawn and has stopped drawing. */
export async function waitUntilGlIdle(page: Page) {
  await expect.poll(async () => (await getGlStatistics(page)).firstFrameTimeMs).not.toBeNull();
  await expect.poll(() => countRenderedFrames(page)).toBe(0);
}
