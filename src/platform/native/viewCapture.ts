import { File, Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../sharing';
import { toPath, toUri } from './fileUri';

export const viewCapture: ViewCapture = {
  getPixelRatio: () => PixelRatio.get(),
  async captureView(view) {
    // iOS returns a path and Android a URI. Neither is reliably in the cache directory, which sharing requires.
    const file = new File(toUri(await captureRef(view, { format: 'png', result: 'tmpfile' })));
    await file.move(Paths.cache);
    return toPath(file.uri);
  },
};
