export { validateImage } from './validateImage';
