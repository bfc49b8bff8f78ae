export { MemoirScreen as default } from '../../features/memoir';
