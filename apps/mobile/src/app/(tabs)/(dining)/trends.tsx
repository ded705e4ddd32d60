export { TrendsScreen as default } from '../../../features/diary/trends/trends-screen';
