export * from './changes';
export * from './edit';
export { collectLikedDishes } from './likedDishes';
export * from './mergeProfile';
export * from './records';
export * from './softDislikes';
