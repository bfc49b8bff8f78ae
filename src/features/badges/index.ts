export { BadgeCelebration } from './BadgeCelebration';
export { BadgesCard } from './BadgesCard';
export { BadgesScreen } from './BadgesScreen';
