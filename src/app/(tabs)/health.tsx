export { NotFoundScreen as default } from '../../features/common';
