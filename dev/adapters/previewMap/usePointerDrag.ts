import { useRef, type DOMAttributes } from 'react';

import type { Point } from './camera';

const DRAG_THRESHOLD = 4;

interface DragCallbacks {
  /** `offset` is the movement since the last call. */
  onDrag(offset: Point): void;
  onDragEnd?(): void;
}

/** Pointer handlers for dragging an element. A drag does not end in a click. */
export function usePointerDrag({ onDrag, onDragEnd }: DragCallbacks): DOMAttributes<HTMLElement> {
  const lastPoint = useRef<Point | null>(null);
  const isDragging = useRef(false);
  return {
    onPointerDown(event) {
      event.stopPropagation();
      lastPoint.current = { x: event.clientX, y: event.clientY };
      isDragging.current = false;
    },
    onPointerMove(event) {
      if (!lastPoint.current) return;
      const offset = {
        x: event.clientX - lastPoint.current.x,
        y: event.clientY - lastPoint.current.y,
      };
      if (!isDragging.current && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      isDragging.current = true;
      lastPoint.current = { x: event.clientX, y: event.clientY };
      onDrag(offset);
    },
    onPointerUp() {
      if (lastPoint.current && isDragging.current) onDragEnd?.();
      lastPoint.current = null;
    },
    onClickCapture(event) {
      if (isDragging.current) event.stopPropagation();
      isDragging.current = false;
    },
  };
}
