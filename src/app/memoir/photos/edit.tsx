export { FeaturedPhotosScreen as default } from '../../../features/memoir';
