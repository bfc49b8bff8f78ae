export { ClosingNoteScreen } from './ClosingNoteScreen';
export { FeaturedPhotosScreen } from './FeaturedPhotosScreen';
export { MemoirScreen } from './MemoirScreen';
