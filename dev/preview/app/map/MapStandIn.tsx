import ZoomOutIcon from 'lucide-static/icons/minus.svg';
import ZoomInIcon from 'lucide-static/icons/plus.svg';
import {
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type WheelEvent,
} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';

import type {MapViewProps} from '@/services/map/MapView';

import {
  type Camera,
  fitRegion,
  getVisibleRegion,
  panCamera,
  type Point,
  type Size,
  zoomCamera,
} from './camera';
import {MapOverlays} from './MapOverlays';
import {StreetCanvas} from './StreetCanvas';

const IDLE_DELAY_MS = 120;
const DRAG_THRESHOLD_PX = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

export function MapStandIn(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A hidden screen has no size. The map keeps its camera until the screen is shown again.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View style={{flex: 1}} onLayout={handleLayout}>
      {size && <InteractiveMap {...props} size={size} />}
    </View>
  );
}

function InteractiveMap({
  ref,
  initialRegion,
  circle,
  markers,
  onRegionChange,
  size,
}: MapViewProps & {size: Size}): ReactElement {
  const [camera, setCamera] = useState(() => fitRegion(initialRegion, size));
  const dragStartRef = useRef<{pointer: Point; camera: Camera} | null>(null);

  useImperativeHandle(ref, () => ({animateToRegion: region => setCamera(fitRegion(region, size))}));

  const reportRegion = useEffectEvent(() => onRegionChange(getVisibleRegion(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function handlePointerDown({clientX, clientY}: PointerEvent): void {
    dragStartRef.current = {pointer: {x: clientX, y: clientY}, camera};
  }

  function handlePointerMove(event: PointerEvent): void {
    const dragStart = dragStartRef.current;
    if (!dragStart || event.buttons === 0) return;
    const offset = {x: event.clientX - dragStart.pointer.x, y: event.clientY - dragStart.pointer.y};
    if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD_PX) return;
    // Capturing also keeps a drag that starts on a marker from pressing it.
    event.currentTarget.setPointerCapture(event.pointerId);
    setCamera(panCamera(dragStart.camera, offset));
  }

  function handleWheel({currentTarget, clientX, clientY, deltaY}: WheelEvent): void {
    const {left, top} = currentTarget.getBoundingClientRect();
    const anchor = {x: clientX - left - size.width / 2, y: clientY - top - size.height / 2};
    setCamera(current => zoomCamera(current, 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL), anchor));
  }

  return (
    <div className="map" data-testid="map">
      <div
        className="map-surface"
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={() => (dragStartRef.current = null)}
        onWheel={handleWheel}>
        <StreetCanvas camera={camera} size={size} />
        <MapOverlays camera={camera} size={size} circle={circle} markers={markers} />
      </div>
      <div className="map-zoom">
        <button aria-label="Zoom in" onClick={() => setCamera(zoomCamera(camera, 2))}>
          <ZoomInIcon width={20} height={20} />
        </button>
        <button aria-label="Zoom out" onClick={() => setCamera(zoomCamera(camera, 0.5))}>
          <ZoomOutIcon width={20} height={20} />
        </button>
      </div>
    </div>
  );
}
