import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, PixelRatio, type View } from 'react-native';

import { useServices } from '../../services/useServices';

/** Bounds the stored thumbnail, and the time that the blank check takes to decode the capture. */
const MAX_PICTURE_SIDE_PX = 1024;

interface PictureCapture {
  captureRef: RefObject<View | null>;
  /** The `onLayout` handler of a view that has the size of the captured one. */
  recordViewSize: (event: LayoutChangeEvent) => void;
  /** Returns null before the first layout. Rejects with `BLANK_CAPTURE`. */
  capturePicture: () => Promise<Uint8Array | null>;
}

export function usePictureCapture(): PictureCapture {
  const { captureView } = useServices();
  const captureRef = useRef<View>(null);
  const sizeRef = useRef<{ width: number; height: number }>(null);
  return {
    captureRef,
    recordViewSize({ nativeEvent }) {
      sizeRef.current = nativeEvent.layout;
    },
    async capturePicture() {
      if (!captureRef.current || !sizeRef.current) return null;
      const { width, height } = sizeRef.current;
      const scale = Math.min(PixelRatio.get(), MAX_PICTURE_SIDE_PX / Math.max(width, height));
      return captureView(captureRef.current, {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
    },
  };
}
