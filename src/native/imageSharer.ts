import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from '../services/services';

function convertPixelsToPoints(pixelCount: number): number {
  return Math.ceil(pixelCount / PixelRatio.get());
}

export const imageSharer: ImageSharer = {
  shareView: async (view, pixelSize) => {
    // On iOS, captureRef takes a size in points and resolves with a path that has no scheme.
    const imagePath = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: convertPixelsToPoints(pixelSize.width),
      height: convertPixelsToPoints(pixelSize.height),
    });
    await shareAsync(`file://${imagePath}`, { UTI: 'public.png' });
  },
};
