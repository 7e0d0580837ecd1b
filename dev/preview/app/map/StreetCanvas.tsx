import {type ReactElement, useLayoutEffect, useRef} from 'react';
import {useColorScheme} from 'react-native';

import type {Camera, Size} from './camera';
import {drawStreets} from './drawStreets';

export function StreetCanvas({camera, size}: {camera: Camera; size: Size}): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isDark = useColorScheme() === 'dark';

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.resetTransform();
    context.scale(devicePixelRatio, devicePixelRatio);
    drawStreets({context, camera, size}, isDark);
  }, [camera, size, isDark]);

  return (
    <canvas
      ref={canvasRef}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
    />
  );
}
