export { PhotoViewerScreen } from './PhotoViewerScreen';
