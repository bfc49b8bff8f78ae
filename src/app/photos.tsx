export { PhotoViewerScreen as default } from '../features/photo-viewer';
