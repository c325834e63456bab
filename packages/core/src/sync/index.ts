export * from './mergeProfile';
export * from './softDislikes';
