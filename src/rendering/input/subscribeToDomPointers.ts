import type {
  GestureMachine,
  PointerButton,
  PointerSample,
} from '../../core/gestures/GestureMachine';

/** Indexed by `PointerEvent.button`. */
const POINTER_BUTTONS: PointerButton[] = ['primary', 'middle', 'secondary'];
const WHEEL_ZOOM_PER_PIXEL = 0.002;
/** Browsers report a trackpad pinch as small wheel steps with `ctrlKey`. */
const TRACKPAD_ZOOM_PER_PIXEL = 0.01;

/** Feeds `machine` with the pointer events of `element`. Returns the unsubscribe function. */
export function subscribeToDomPointers(element: HTMLElement, machine: GestureMachine): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  // Read once per gesture, because getBoundingClientRect can force a layout.
  let bounds = element.getBoundingClientRect();

  function createSample(event: PointerEvent): PointerSample {
    const x = event.clientX - bounds.left;
    const y = event.clientY - bounds.top;
    return { id: event.pointerId, x, y, timeMs: event.timeStamp };
  }

  function handlePress(event: PointerEvent): void {
    const button = POINTER_BUTTONS[event.button];
    if (!button) return;
    bounds = element.getBoundingClientRect();
    element.setPointerCapture(event.pointerId);
    machine.pressPointer(createSample(event), button);
  }

  function handleMove(event: PointerEvent): void {
    if (event.target !== element) return;
    event.stopPropagation();
    if (machine.hasPointer(event.pointerId)) machine.movePointer(createSample(event));
    else if (event.buttons === 0) machine.hoverPointer({ x: event.offsetX, y: event.offsetY });
  }

  function stopTouchMove(event: TouchEvent): void {
    if (event.target === element) event.stopPropagation();
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const rate = event.ctrlKey ? TRACKPAD_ZOOM_PER_PIXEL : WHEEL_ZOOM_PER_PIXEL;
    machine.scrollWheel({ x: event.offsetX, y: event.offsetY }, Math.exp(-event.deltaY * rate));
  }

  // Moves stop at the window: the delegated listeners of React and of react-native-web's responder
  // system would otherwise cost more per move than painting does.
  window.addEventListener('pointermove', handleMove, { signal, capture: true });
  window.addEventListener('touchmove', stopTouchMove, { signal, capture: true, passive: true });
  element.addEventListener('pointerdown', handlePress, { signal });
  element.addEventListener('pointerup', (event) => machine.releasePointer(createSample(event)), {
    signal,
  });
  element.addEventListener('pointercancel', () => machine.cancelPointers(), { signal });
  element.addEventListener('pointerleave', () => machine.hoverPointer(null), { signal });
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
  element.addEventListener('contextmenu', (event) => event.preventDefault(), { signal });
  // Chromium otherwise treats a quick stroke as a fling, and consumes the next tap to stop it.
  element.addEventListener('touchstart', (event) => event.cancelable && event.preventDefault(), {
    signal,
    passive: false,
  });
  element.style.touchAction = 'none';
  return () => controller.abort();
}
