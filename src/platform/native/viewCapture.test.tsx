import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';

import { describeViewCaptureContract } from '../../../test/contracts/images';
import { nativeModules } from '../../../test/nativeModules';
import { createFileSystem } from './fileSystem';
import { viewCapture } from './viewCapture';

const VIEW_TAG = 7;

/** Like the native module, draws at the screen's scale into a directory that is not the cache directory. */
async function drawView({ width, height, backgroundColor }, { format }) {
  const scale = PixelRatio.get();
  const create = { width: width * scale, height: height * scale, channels: 4, background: backgroundColor };
  const bytes = await sharp({ create }).toFormat(format).toBuffer();
  const path = `/tmp/ReactNative/${randomUUID()}.${format}`;
  const file = new File(`file://${path}`);
  file.create({ intermediates: true });
  await file.write(bytes.toString('base64'), { encoding: 'base64' });
  return Platform.select({ ios: path, android: file.uri });
}

describeViewCaptureContract(async () => ({
  files: createFileSystem(),
  getPixelRatio: async () => viewCapture.getPixelRatio(),
  captureView(style) {
    nativeModules.RNViewShot.captureRef.mockImplementation((_viewTag, options) => drawView(style, options));
    return viewCapture.captureView({ current: style && VIEW_TAG });
  },
}));
